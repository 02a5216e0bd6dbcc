import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DESIGNS } from '../../designs/catalogue';
import { DESIGN_CATEGORIES, type Design } from '../../designs/design';
import { DESIGN, DESIGN_FILTERS } from '../../i18n/messages/design';
import { ChoiceChips } from '../../ui/Chip';
import { COLUMN_STYLE } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { useEditor } from '../editor/editorContext';
import { PageFailureNotice } from '../editor/PageFailureNotice';
import { useIsSettledOnDesign } from '../editor/useIsSettledOnDesign';
import { DesignTile } from './DesignTile';
import { useThumbnails } from './useThumbnails';
import { useVisibleRange } from './useVisibleRange';

const FILTERS = ['all', ...DESIGN_CATEGORIES] as const;
type Filter = (typeof FILTERS)[number];

const COLUMN_COUNT = 2;
const FIRST_SCREEN_RANGE = { start: 0, end: 4 };
/** Thumbnails rendered beyond the last visible one, ready for the next scroll. */
const PREFETCH_COUNT = 4;

export function DesignStep(): ReactElement {
  const translate = useTranslate();
  const { tab } = useEditor();
  const [filter, setFilter] = useState<Filter>('all');
  const designs = useMemo(
    () => DESIGNS.filter(({ category }) => filter === 'all' || category === filter),
    [filter],
  );
  const { visibleRange, listProps } = useVisibleRange(FIRST_SCREEN_RANGE);
  const prefetchCount = useIsSettledOnDesign() ? PREFETCH_COUNT : 0;
  // In a browser the sheet shares the app's thread, so nothing is drawn during a scroll.
  const isDrawing = visibleRange !== null && (tab === 'design' || tab === 'header');
  const thumbnails = useThumbnails(
    isDrawing ? designs.slice(visibleRange.start, visibleRange.end + prefetchCount) : [],
  );
  const [hasDrawnFirstScreen, setHasDrawnFirstScreen] = useState(false);
  if (!hasDrawnFirstScreen && Object.keys(thumbnails.dataUris).length >= FIRST_SCREEN_RANGE.end) {
    setHasDrawnFirstScreen(true);
  }

  return (
    <>
      {thumbnails.hasFailed && tab === 'design' && <PageFailureNotice onRetry={thumbnails.retry} />}
      <View style={styles.filters}>
        <ChoiceChips
          testIDPrefix="filter"
          label={translate(DESIGN.filter)}
          values={FILTERS}
          selectedValue={filter}
          getLabel={(value) => translate(DESIGN_FILTERS[value])}
          onSelect={setFilter}
        />
      </View>
      <FlatList<Design>
        key={filter}
        testID="gallery"
        data={designs}
        extraData={thumbnails.dataUris}
        numColumns={COLUMN_COUNT}
        initialNumToRender={FIRST_SCREEN_RANGE.end / COLUMN_COUNT}
        maxToRenderPerBatch={2}
        // Mounting the tiles that are out of view would delay the first screen.
        windowSize={hasDrawnFirstScreen ? undefined : 2}
        renderItem={({ item }) => <DesignTile design={item} contentUri={thumbnails.dataUris[item.id]} />}
        contentContainerStyle={styles.gallery}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { ...COLUMN_STYLE, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
  gallery: { ...COLUMN_STYLE, paddingHorizontal: 8, paddingBottom: 8 },
});
