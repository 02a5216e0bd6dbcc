import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Photo, StudioErrorCode } from '../../biodata/model';
import { COMMON } from '../../i18n/messages/common';
import { STUDIO, STUDIO_ERRORS } from '../../i18n/messages/studio';
import { selectStudioJob } from '../../store/selectors';
import { cancelStudioJob, startStudioJob } from '../../store/studioJobs';
import { Button } from '../../ui/Button';
import { SparklesIcon } from '../../ui/icons';
import { Block } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { ErrorText } from '../../ui/TextField';
import { useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useAppSelector, useHost } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';
import { useTaskRunner } from '../shared/useTaskRunner';
import { ConsentDialog } from './ConsentDialog';

/** The same photo would be refused again, and each attempt uses one of the day's five. */
const PHOTO_REFUSALS: readonly StudioErrorCode[] = [
  'bad_image',
  'no_face',
  'many_faces',
  'face_too_small',
  'head_cut',
];

function StudioProgress({ state, photo }: { state: 'uploading' | 'processing'; photo: Photo }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const id = useBiodataId();
  const { runTask } = useTaskRunner();
  return (
    <>
      <Spinner size="large" />
      <Text testID="studio-progress" aria-live="polite" isCentered>
        {translate(STUDIO[state])}
      </Text>
      <Button
        testID="studio-cancel"
        mode="text"
        label={translate(COMMON.cancel)}
        onPress={() => runTask('studio.cancel', () => dispatch(cancelStudioJob(id, photo.croppedUri)))}
      />
    </>
  );
}

function StudioStart({
  hasPhoto,
  errorCode,
}: {
  hasPhoto: boolean;
  errorCode: StudioErrorCode | null;
}): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { device, studio } = useHost();
  const id = useBiodataId();
  const hasConsent = useAppSelector((state) => state.settings.aiConsentGiven);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => device.watchOnline(setIsOnline), [device]);

  const startJob = (): Promise<void> => dispatch(startStudioJob(id));
  const isReachable = isOnline && studio !== null;
  const isRefused = errorCode !== null && PHOTO_REFUSALS.includes(errorCode);
  return (
    <>
      {errorCode ? (
        <ErrorText message={translate(STUDIO_ERRORS[errorCode])} />
      ) : (
        <Text variant="hint">{translate(STUDIO.description)}</Text>
      )}
      <Button
        testID="studio-start"
        mode="tonal"
        icon={SparklesIcon}
        label={translate(errorCode && !isRefused ? COMMON.retry : STUDIO.start)}
        disabled={!hasPhoto || !isReachable || isRefused}
        onPress={hasConsent ? startJob : () => setIsAskingConsent(true)}
      />
      {!isReachable && (
        <Text testID="studio-unavailable" variant="compact" isCentered>
          {translate(isOnline ? STUDIO.notConfigured : STUDIO.offline)}
        </Text>
      )}
      {isAskingConsent && <ConsentDialog onConsent={startJob} onClose={() => setIsAskingConsent(false)} />}
    </>
  );
}

export function StudioPanel({ photo }: { photo: Photo | null }): ReactElement {
  const id = useBiodataId();
  const job = useAppSelector((state) => selectStudioJob(state, id));
  return (
    <View style={{ borderTopWidth: 1, borderColor: useColors().outlineVariant }}>
      <Block>
        {photo && (job?.state === 'uploading' || job?.state === 'processing') ? (
          <StudioProgress state={job.state} photo={photo} />
        ) : (
          <StudioStart hasPhoto={photo !== null} errorCode={job?.errorCode ?? null} />
        )}
      </Block>
    </View>
  );
}
