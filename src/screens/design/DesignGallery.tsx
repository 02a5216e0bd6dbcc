import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { DESIGNS } from '../../designs/catalogue';
import type { Design, DesignCategory } from '../../designs/design';
import { COLUMN_STYLE } from '../../ui/Screen';
import { useEditor } from '../editor/editorContext';
import { PageFailureNotice } from '../editor/PageFailureNotice';
import { useIsSettledOnDesign } from '../editor/useIsSettledOnDesign';
import { DesignTile } from './DesignTile';
import { useThumbnails } from './useThumbnails';
import { useVisibleRange } from './useVisibleRange';

export type DesignFilter = DesignCategory | 'all';

const COLUMN_COUNT = 2;
const FIRST_SCREEN_RANGE = { start: 0, end: 4 };
/** Thumbnails rendered beyond the last visible one, ready for the next scroll. */
const PREFETCH_COUNT = 4;

export function DesignGallery({ filter }: { filter: DesignFilter }): ReactElement {
  const { tab } = useEditor();
  const designs = useMemo(
    () => DESIGNS.filter(({ category }) => filter === 'all' || category === filter),
    [filter],
  );
  const { visibleRange, listProps } = useVisibleRange(FIRST_SCREEN_RANGE);
  const prefetchCount = useIsSettledOnDesign() ? PREFETCH_COUNT : 0;
  // In a browser the sheet shares the app's thread, so nothing is drawn during a scroll.
  const isDrawing = visibleRange !== null && (tab === 'design' || tab === 'header');
  const { dataUris, hasFailed, retry } = useThumbnails(
    isDrawing ? designs.slice(visibleRange.start, visibleRange.end + prefetchCount) : [],
  );

  // Mounting the tiles that are out of view would delay the first thumbnails.
  const [mountsAllTiles, setMountsAllTiles] = useState(false);
  if (!mountsAllTiles && Object.keys(dataUris).length > FIRST_SCREEN_RANGE.end) setMountsAllTiles(true);

  const renderTile = useCallback(
    ({ item }: { item: Design }) => <DesignTile design={item} contentUri={dataUris[item.id]} />,
    [dataUris],
  );

  return (
    <>
      {hasFailed && tab === 'design' && <PageFailureNotice onRetry={retry} />}
      <FlatList<Design>
        key={filter}
        testID="gallery"
        data={designs}
        numColumns={COLUMN_COUNT}
        initialNumToRender={FIRST_SCREEN_RANGE.end / COLUMN_COUNT}
        maxToRenderPerBatch={3}
        windowSize={mountsAllTiles ? undefined : 3}
        renderItem={renderTile}
        contentContainerStyle={styles.gallery}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { ...COLUMN_STYLE, paddingHorizontal: 8, paddingBottom: 8 },
});
