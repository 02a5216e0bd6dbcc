import type { ReactElement } from 'react';
import { EDITOR } from '../../i18n/messages/editor';
import { selectIsSaved } from '../../store/selectors';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useAppSelector } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';

export function SaveStatus(): ReactElement {
  const translate = useTranslate();
  const id = useBiodataId();
  const isSaved = useAppSelector((state) => selectIsSaved(state, id));
  const message = isSaved ? translate(EDITOR.saved) : null;
  useAnnouncement(message);
  // The no-break space keeps the line's height, so that the title does not jump while typing.
  return (
    <Text
      testID="save-status"
      aria-live="polite"
      variant="caption"
      color="onAppBar"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {message ?? '\u00A0'}
    </Text>
  );
}
