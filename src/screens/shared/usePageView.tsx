import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BiodataDocument } from '../../biodata/document';
import { EDITOR } from '../../i18n/messages/editor';
import { PREVIEW } from '../../i18n/messages/preview';
import type { Sheet, SheetInput } from '../../sheet/sheet';
import { useSheet } from '../../sheet/useSheet';
import { Notice } from '../../ui/Notice';
import { LoadingOverlay } from '../../ui/Spinner';
import { useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useHost } from './appContext';
import { useBiodata } from './BiodataScope';
import { PageFailureNotice } from './PageFailureNotice';
import { useAsyncValue } from './useAsyncValue';
import { useContentLoader } from './useContentLoader';

export interface PageView {
  view: ReactElement;
  sheet: Sheet;
  loadInput(): Promise<SheetInput>;
  /** Undefined until the pages are shown. */
  pageCount: number | undefined;
}

/** Shows `biodataDocument` in the biodata's design, with its loading, failure and several-pages states. */
export function usePageView(biodataDocument: BiodataDocument): PageView {
  const translate = useTranslate();
  const colors = useColors();
  const { sheet, view: sheetView } = useSheet(useHost().SheetFrame, translate(EDITOR.page));
  const designId = useBiodata((biodata) => biodata.designId);
  const loadContent = useContentLoader(biodataDocument);
  const loadInput = useCallback(
    async () => ({ content: await loadContent(), designId }),
    [designId, loadContent],
  );
  const fit = useAsyncValue(useCallback(async () => sheet.showPages(await loadInput()), [loadInput, sheet]));
  const pageCount = fit.value?.pageCount;

  const view = (
    <View
      testID={fit.value && 'page-shown'}
      style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}
    >
      {fit.hasFailed && <PageFailureNotice biodataDocument={biodataDocument} onRetry={fit.retry} />}
      {pageCount !== undefined && pageCount > 1 && (
        <Notice testID="page-count" message={translate(PREVIEW.pageCount, { count: pageCount })} />
      )}
      <View style={styles.fill}>
        {sheetView}
        {!fit.value && !fit.hasFailed && <LoadingOverlay />}
      </View>
    </View>
  );
  return { view, sheet, loadInput, pageCount };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
