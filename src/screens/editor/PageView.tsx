import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW } from '../../i18n/messages/preview';
import { Notice } from '../../ui/Notice';
import { LoadingOverlay } from '../../ui/Spinner';
import { useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useAsyncValue } from '../shared/useAsyncValue';
import { useEditor, useInputLoader } from './editorContext';
import { PageFailureNotice } from './PageFailureNotice';

interface Props {
  /** A hidden sheet shows no pages, and still renders thumbnails and files. */
  isVisible: boolean;
  /** The sheet's view. */
  children: ReactNode;
}

/** Shows the biodata in its design, with its loading, failure and several-pages states. */
export function PageView({ isVisible, children }: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const { sheet } = useEditor();
  const loadInput = useInputLoader();
  const updatePages = useCallback(async () => {
    if (isVisible) return sheet.showPages(await loadInput());
    await sheet.clearPages();
  }, [isVisible, loadInput, sheet]);
  const { value, hasFailed, retry } = useAsyncValue(updatePages);
  const fit = isVisible ? value : undefined;

  return (
    <View
      testID={fit && 'page-shown'}
      aria-hidden={!isVisible}
      // Flattening either view would move the WebView to another native parent.
      collapsable={false}
      style={isVisible ? [styles.fill, { backgroundColor: colors.surfaceVariant }] : styles.hidden}
    >
      {isVisible && hasFailed && <PageFailureNotice onRetry={retry} />}
      {fit && fit.pageCount > 1 && (
        <Notice testID="page-count" message={translate(PREVIEW.pageCount, { count: fit.pageCount })} />
      )}
      <View collapsable={false} style={styles.fill}>
        {children}
        {isVisible && !fit && !hasFailed && <LoadingOverlay />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With `display: none` the sheet could not measure text. It keeps its width, which sets the pages' scale.
  // `visibility` applies only in a browser, where it takes the iframe out of the focus order.
  hidden: {
    position: 'absolute',
    width: '100%',
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    visibility: 'hidden',
  },
});
