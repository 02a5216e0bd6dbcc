import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Biodata } from '../../biodata/model';
import { COMMON } from '../../i18n/messages/common';
import { HOME } from '../../i18n/messages/home';
import { startBiodata } from '../../store/library';
import { selectBiodatas } from '../../store/selectors';
import { updateSettings } from '../../store/settings';
import { Button } from '../../ui/Button';
import { IconAction } from '../../ui/IconAction';
import { ClipboardPasteIcon, HelpIcon, PlusIcon } from '../../ui/icons';
import { Block, BottomBar, COLUMN_STYLE, Screen } from '../../ui/Screen';
import { LoadingOverlay } from '../../ui/Spinner';
import { useAppLanguage, useTranslate } from '../../ui/translation';
import { BackupActions } from '../backup/BackupActions';
import { BackupSuggestion } from '../backup/BackupSuggestion';
import { useAppDispatch, useAppSelector } from '../shared/appContext';
import { AppMark } from '../shared/AppMark';
import { LanguageChips } from '../shared/LanguageChips';
import { getEditorPath } from '../shared/paths';
import { useTaskRunner } from '../shared/useTaskRunner';
import { BiodataCard } from './BiodataCard';
import { CardMenu } from './CardMenu';
import { EmptyState } from './EmptyState';
import { LoadProblems } from './LoadProblems';

function HomeContent(): ReactElement {
  const translate = useTranslate();
  const language = useAppLanguage();
  const dispatch = useAppDispatch();
  const { runTask } = useTaskRunner();
  const isFocused = useIsFocused();
  // Home stays mounted under the editor, where its list would otherwise render on each keystroke.
  const biodatas = useAppSelector(selectBiodatas, (previous, next) => !isFocused || previous === next);
  const [menuBiodataId, setMenuBiodataId] = useState<string | null>(null);
  const menuBiodata = biodatas.find(({ id }) => id === menuBiodataId);

  async function openNewBiodata(): Promise<void> {
    router.push(getEditorPath(dispatch(startBiodata()), 'form'));
  }

  return (
    <>
      <FlatList<Biodata>
        data={biodatas}
        initialNumToRender={5}
        windowSize={5}
        renderItem={({ item }) => <BiodataCard biodata={item} onOpenMenu={setMenuBiodataId} />}
        contentContainerStyle={COLUMN_STYLE}
        ListHeaderComponent={
          <>
            <LoadProblems />
            {biodatas.length > 0 && <BackupSuggestion />}
            <Block>
              <LanguageChips
                testIDPrefix="app-lang"
                label={translate(HOME.appLanguage)}
                selectedValue={language}
                onSelect={(appLanguage) => dispatch(updateSettings({ appLanguage }))}
              />
            </Block>
          </>
        }
        ListEmptyComponent={EmptyState}
        ListFooterComponent={<BackupActions hasBiodatas={biodatas.length > 0} />}
      />
      <BottomBar>
        <Button
          testID="paste"
          mode="text"
          icon={ClipboardPasteIcon}
          label={translate(HOME.paste)}
          onPress={() => router.navigate('/paste')}
        />
        <Button
          testID="create"
          icon={PlusIcon}
          label={translate(HOME.create)}
          onPress={() => runTask('biodata.create', openNewBiodata)}
        />
      </BottomBar>
      {menuBiodata && <CardMenu biodata={menuBiodata} onClose={() => setMenuBiodataId(null)} />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const translate = useTranslate();
  const isLoading = useAppSelector((state) => state.biodatas.loadStatus === 'loading');
  const helpAction = (
    <IconAction
      testID="help"
      icon={HelpIcon}
      label={translate(COMMON.help)}
      color="onAppBar"
      onPress={() => router.navigate('/help')}
    />
  );
  return (
    <Screen title={translate(HOME.title)} leading={<AppMark />} actions={helpAction}>
      {isLoading ? <LoadingOverlay /> : <HomeContent />}
    </Screen>
  );
}
