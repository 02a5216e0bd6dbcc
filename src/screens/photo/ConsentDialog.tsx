import type { ReactElement } from 'react';
import { COMMON } from '../../i18n/messages/common';
import { STUDIO } from '../../i18n/messages/studio';
import { updateSettings } from '../../store/settings';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Block } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';

export function ConsentDialog({ onConsent, onClose }: { onConsent(): void; onClose(): void }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();

  function giveConsent(): void {
    void dispatch(updateSettings({ aiConsentGiven: true }));
    onClose();
    onConsent();
  }

  return (
    <Dialog title={translate(STUDIO.consentTitle)} onClose={onClose}>
      <Block>
        <Text>{translate(STUDIO.consentBody)}</Text>
        <Button testID="consent-agree" label={translate(STUDIO.consentAgree)} onPress={giveConsent} />
        <Button testID="consent-decline" mode="text" label={translate(COMMON.notNow)} onPress={onClose} />
      </Block>
    </Dialog>
  );
}
