import type { ReactElement } from 'react';
import { COMMON } from '../i18n/messages/common';
import { DialogPanel } from './Dialog';
import { CheckIcon, TrashIcon } from './icons';
import { ListItem } from './ListItem';
import { Block } from './Screen';
import { Text } from './Text';
import { useTranslate } from './translation';

interface Props {
  title: string;
  message: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDeletePanel({ title, message, onConfirm, onClose }: Props): ReactElement {
  const translate = useTranslate();

  function confirmDelete(): void {
    onClose();
    onConfirm();
  }

  // Keep comes last, where a menu's Delete was, so that a double tap deletes nothing.
  return (
    <DialogPanel title={title} onClose={onClose}>
      <Block>
        <Text>{message}</Text>
      </Block>
      <ListItem
        testID="confirm-delete"
        icon={TrashIcon}
        color="error"
        label={translate(COMMON.delete)}
        onPress={confirmDelete}
      />
      <ListItem testID="confirm-keep" icon={CheckIcon} label={translate(COMMON.keep)} onPress={onClose} />
    </DialogPanel>
  );
}
