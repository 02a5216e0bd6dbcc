import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITOR } from '../../i18n/messages/editor';
import { useSheet } from '../../sheet/useSheet';
import { useTranslate } from '../../ui/translation';
import { ExportBar } from '../preview/ExportBar';
import { PageToolbar } from '../preview/PageToolbar';
import { useOmissions } from '../preview/useOmissions';
import { useHost } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';
import { getEditorPath, isStep, type EditorTab } from '../shared/paths';
import { useIsWide } from '../shared/useIsWide';
import { EditorContext } from './editorContext';
import { NextBar } from './NextBar';
import { PageView } from './PageView';
import { useContentLoader } from './useContentLoader';
import { useDocument } from './useDocument';

/** Arranges the page, the tab's own content and its bottom bar. A narrow screen has room for one of the first two. */
export function EditorPanes({ tab, children }: { tab: EditorTab; children: ReactNode }): ReactElement {
  const translate = useTranslate();
  const id = useBiodataId();
  const isWide = useIsWide();
  const isPageVisible = isWide || tab === 'preview';
  // A WebView is slow to start and takes memory that the photo picker needs.
  const needsSheet = isWide || (tab !== 'form' && tab !== 'photo');
  const [isSheetMounted, setIsSheetMounted] = useState(needsSheet);
  if (needsSheet && !isSheetMounted) setIsSheetMounted(true);

  const { sheet, view: sheetView } = useSheet(useHost().SheetFrame, translate(EDITOR.page));
  const [isSharing, setIsSharing] = useState(false);
  const shareOmissions = useOmissions();
  const biodataDocument = useDocument(needsSheet, isSharing ? shareOmissions : undefined);
  const loadContent = useContentLoader(biodataDocument);
  const editor = useMemo(
    () => ({ tab, sheet, biodataDocument, loadContent }),
    [biodataDocument, loadContent, sheet, tab],
  );

  // The gallery draws its first thumbnails while the family looks at the step before it.
  useEffect(() => {
    if (tab === 'header') router.prefetch(getEditorPath(id, 'design'));
  }, [id, tab]);

  return (
    <EditorContext value={editor}>
      <View style={[styles.fill, isWide && styles.widePanes]}>
        <View style={isPageVisible && styles.fill}>
          {!isStep(tab) && <PageToolbar />}
          {isSheetMounted && <PageView isVisible={isPageVisible}>{sheetView}</PageView>}
        </View>
        <View style={isWide ? styles.sidePane : !isPageVisible && styles.fill}>
          <View style={isWide || !isPageVisible ? styles.fill : styles.collapsed}>{children}</View>
          {isStep(tab) ? (
            <NextBar step={tab} />
          ) : (
            <ExportBar isSharing={isSharing} onSharingChange={setIsSharing} />
          )}
        </View>
      </View>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  collapsed: { height: 0 },
  widePanes: { flexDirection: 'row-reverse' },
  sidePane: { width: '55%', maxWidth: 460 },
});
