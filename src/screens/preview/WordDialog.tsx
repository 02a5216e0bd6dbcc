import type { ReactElement } from 'react';
import { PREVIEW } from '../../i18n/messages/preview';
import { Dialog } from '../../ui/Dialog';
import { DownloadIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';

type WordFormat = 'docx' | 'doc';

export function WordDialog({
  onSelect,
  onClose,
}: {
  onSelect(format: WordFormat): Promise<void>;
  onClose(): void;
}): ReactElement {
  const translate = useTranslate();

  // iOS saves through a directory picker, which it does not present while a modal is closing.
  const selectFormat = (format: WordFormat): Promise<void> => onSelect(format).then(onClose);

  return (
    <Dialog title={translate(PREVIEW.wordTitle)} onClose={onClose}>
      <ListItem
        testID="save-docx"
        icon={DownloadIcon}
        label={translate(PREVIEW.docx)}
        hint={translate(PREVIEW.docxHint)}
        onPress={() => selectFormat('docx')}
      />
      <ListItem
        testID="save-doc"
        icon={DownloadIcon}
        label={translate(PREVIEW.doc)}
        hint={translate(PREVIEW.docHint)}
        onPress={() => selectFormat('doc')}
      />
    </Dialog>
  );
}
