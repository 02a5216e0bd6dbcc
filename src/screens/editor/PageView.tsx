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
import { useIsSettledOnDesign } from './useIsSettledOnDesign';

interface Props {
  /** A hidden sheet still renders thumbnails and files. */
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
  // The next press in the gallery opens Preview, so the pages are drawn ahead.
  const needsPages = useIsSettledOnDesign() || isVisible;
  const updatePages = useCallback(async () => {
    // Outdated pages must not appear when the view does.
    if (!isVisible) await sheet.clearPages();
    return needsPages ? sheet.showPages(await loadInput()) : undefined;
  }, [isVisible, loadInput, needsPages, sheet]);
  const { value, isLoading, hasFailed, retry } = useAsyncValue(updatePages);
  const fit = isVisible ? value : undefined;

  return (
    <View
      testID={fit && !isLoading ? 'page-shown' : undefined}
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
        {/* The sheet is transparent until it has pages, which then cover the spinner. */}
        {isVisible && isLoading && <LoadingOverlay />}
        {children}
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
