import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Biodata } from '../../biodata/model';
import { getDisplayTitle } from '../../biodata/titles';
import { listDevanagariTexts } from '../../biodata/typedTexts';
import { COMMON } from '../../i18n/messages/common';
import { HOME } from '../../i18n/messages/home';
import { deleteBiodata, duplicateBiodata } from '../../store/library';
import { ConfirmDeletePanel } from '../../ui/ConfirmDeletePanel';
import { DialogModal, DialogPanel } from '../../ui/Dialog';
import { CopyIcon, LanguagesIcon, PencilIcon, ShareIcon, TrashIcon } from '../../ui/icons';
import { ListItem } from '../../ui/ListItem';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';
import { getEditorPath, getEnglishCopyPath } from '../shared/paths';
import { useTaskRunner } from '../shared/useTaskRunner';
import { RenamePanel } from './RenamePanel';

export function CardMenu({ biodata, onClose }: { biodata: Biodata; onClose(): void }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const [view, setView] = useState<'menu' | 'rename' | 'delete'>('menu');
  const title = getDisplayTitle(biodata) || translate(HOME.untitled);
  const isAlreadyEnglish = biodata.language === 'en' && listDevanagariTexts(biodata).length === 0;

  function duplicateCard(): void {
    onClose();
    void runTask('biodata.duplicate', () => dispatch(duplicateBiodata(biodata)));
  }

  return (
    <DialogModal title={title} onClose={onClose}>
      {view === 'rename' && <RenamePanel biodata={biodata} onClose={onClose} />}
      {view === 'delete' && (
        <ConfirmDeletePanel
          title={translate(HOME.deleteTitle, { title })}
          message={translate(HOME.deleteBody)}
          onConfirm={() => runTask('biodata.delete', () => dispatch(deleteBiodata(biodata.id)))}
          onClose={onClose}
        />
      )}
      {view === 'menu' && (
        <DialogPanel title={title} onClose={onClose}>
          <ListItem
            testID="card-preview"
            icon={ShareIcon}
            label={translate(HOME.previewAndShare)}
            onPress={() => router.navigate(getEditorPath(biodata.id, 'preview'))}
          />
          {!isAlreadyEnglish && (
            <ListItem
              testID="card-english"
              icon={LanguagesIcon}
              label={translate(COMMON.englishCopy)}
              onPress={() => router.navigate(getEnglishCopyPath(biodata.id))}
            />
          )}
          <ListItem
            testID="card-duplicate"
            icon={CopyIcon}
            label={translate(HOME.duplicate)}
            onPress={duplicateCard}
          />
          <ListItem
            testID="card-rename"
            icon={PencilIcon}
            label={translate(HOME.rename)}
            onPress={() => setView('rename')}
          />
          <ListItem
            testID="card-delete"
            icon={TrashIcon}
            color="error"
            label={translate(COMMON.delete)}
            onPress={() => setView('delete')}
          />
        </DialogPanel>
      )}
    </DialogModal>
  );
}
