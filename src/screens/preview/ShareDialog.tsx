import type { ReactElement } from 'react';
import { OMISSIONS, type Omission } from '../../biodata/omissions';
import { OMISSION_NAMES, SHARE } from '../../i18n/messages/preview';
import { omissionsChosen } from '../../store/draftsSlice';
import { Chip, ChipRow } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import {
  FileTextIcon,
  ImageIcon,
  MessageSquareTextIcon,
  PencilIcon,
  SquareCheckIcon,
  SquareIcon,
} from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { Block } from '../../ui/Screen';
import { LoadingOverlay } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';
import type { Exporter } from './useExporter';
import { useOmissions } from './useOmissions';

interface Props {
  exporter: Exporter;
  onClose(): void;
}

export function ShareDialog({ exporter, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const biodataId = useBiodataId();
  const omissions = useOmissions();
  // JPGs are offered once this is known, so that a second page is never left out unnoticed.
  const { pageCount = 0 } = exporter;

  function renderOmission(omission: Omission): ReactElement {
    const isChecked = omissions.includes(omission);
    const toggled = isChecked ? omissions.filter((other) => other !== omission) : [...omissions, omission];
    return (
      <Chip
        key={omission}
        testID={`omit-${omission}`}
        role="checkbox"
        aria-checked={isChecked}
        icon={isChecked ? SquareCheckIcon : SquareIcon}
        label={translate(OMISSION_NAMES[omission])}
        onPress={() => dispatch(omissionsChosen({ biodataId, omissions: toggled }))}
      />
    );
  }

  function renderPageItem(pageIndex: number): ReactElement {
    return (
      <ListItem
        key={pageIndex}
        testID="share-jpg"
        icon={ImageIcon}
        label={translate(pageCount === 1 ? SHARE.jpg : SHARE.jpgPage, { number: pageIndex + 1 })}
        {...getItemProps(() => exporter.shareAs('jpg', pageIndex))}
      />
    );
  }

  /** The dialog closes afterwards, because iOS presents no share sheet while a modal is closing. */
  function getItemProps(share: () => Promise<void>): { disabled: boolean; onPress(): void } {
    return { disabled: exporter.runningTask !== null, onPress: () => share().then(onClose) };
  }

  const pageItems = Array.from({ length: pageCount }, (_unused, pageIndex) => renderPageItem(pageIndex));
  return (
    <Dialog title={translate(SHARE.title)} onClose={onClose}>
      <Block>
        <Text variant="hint">{translate(SHARE.omissions)}</Text>
        <ChipRow role="group" aria-label={translate(SHARE.omissions)}>
          {OMISSIONS.map(renderOmission)}
        </ChipRow>
      </Block>
      {pageCount === 1 && pageItems}
      <ListItem
        testID="share-pdf"
        icon={FileTextIcon}
        label={translate(pageCount > 1 ? SHARE.pdfAllPages : SHARE.pdf)}
        {...getItemProps(() => exporter.shareAs('pdf'))}
      />
      {pageCount > 1 && pageItems}
      <ListItem
        testID="share-text"
        icon={MessageSquareTextIcon}
        label={translate(SHARE.text)}
        {...getItemProps(exporter.shareAsText)}
      />
      <ListItem
        testID="share-docx"
        icon={PencilIcon}
        label={translate(SHARE.docx)}
        {...getItemProps(() => exporter.shareAs('docx'))}
      />
      {exporter.runningTask !== null && <LoadingOverlay />}
    </Dialog>
  );
}
