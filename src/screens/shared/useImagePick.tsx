import { useState, type ReactNode } from 'react';
import { MAX_PICTURE_MEGABYTES, MAX_PICTURE_MEGAPIXELS } from '../../biodata/limits';
import type { JpegImage } from '../../host';
import { PHOTO, PICK_PROBLEMS } from '../../i18n/messages/photo';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';
import { useHost } from './appContext';

interface ImagePick {
  /** Resolves to `null` if nothing was picked. `problemNotice` then says why, unless the user cancelled. */
  pickImage(maxSidePx: number): Promise<JpegImage | null>;
  problemNotice: ReactNode;
}

export function useImagePick(): ImagePick {
  const translate = useTranslate();
  const { device, imagePicker } = useHost();
  const [problem, setProblem] = useState<keyof typeof PICK_PROBLEMS | null>(null);

  async function pickImage(maxSidePx: number): Promise<JpegImage | null> {
    setProblem(null);
    const result = await imagePicker.pickImage(maxSidePx);
    if (result.kind === 'picked') return result.image;
    if (result.kind !== 'cancelled') setProblem(result.kind);
    return null;
  }

  const limits = { megabytes: MAX_PICTURE_MEGABYTES, megapixels: MAX_PICTURE_MEGAPIXELS };
  const problemNotice = problem && (
    <Notice testID="pick-problem" tone="error" message={translate(PICK_PROBLEMS[problem], limits)}>
      {problem === 'denied' && (
        <Button
          testID="open-settings"
          mode="text"
          label={translate(PHOTO.openSettings)}
          onPress={device.openSettings}
        />
      )}
    </Notice>
  );
  return { pickImage, problemNotice };
}
