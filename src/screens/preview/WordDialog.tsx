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
  onSelect(format: WordFormat): void;
  onClose(): void;
}): ReactElement {
  const translate = useTranslate();

  function selectFormat(format: WordFormat): void {
    onClose();
    onSelect(format);
  }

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
