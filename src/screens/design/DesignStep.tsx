import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, PixelRatio, StyleSheet, View, type ViewToken } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { DESIGNS } from '../../designs/catalogue';
import { DESIGN_CATEGORIES, type Design } from '../../designs/design';
import { DESIGN, DESIGN_FILTERS } from '../../i18n/messages/design';
import { EDITOR } from '../../i18n/messages/editor';
import { useSheet } from '../../sheet/useSheet';
import { ChoiceChips } from '../../ui/Chip';
import { COLUMN_STYLE } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { useHost } from '../shared/appContext';
import { Offscreen } from '../shared/Offscreen';
import { PageFailureNotice } from '../shared/PageFailureNotice';
import { useContentLoader } from '../shared/useContentLoader';
import { DesignTile } from './DesignTile';
import { useDocumentOnFocus } from './useDocumentOnFocus';
import { useThumbnails } from './useThumbnails';

const FILTERS = ['all', ...DESIGN_CATEGORIES] as const;
type Filter = (typeof FILTERS)[number];

const THUMBNAIL_WIDTH_PX = PixelRatio.get() > 2 ? 420 : 320;
/** Thumbnails rendered beyond the last visible one, ready for the next scroll. */
const PREFETCH_COUNT = 4;
const SCROLL_END_DELAY_MS = 120;
const INITIAL_RANGE = { firstIndex: 0, lastIndex: 3 };

export function DesignStep(): ReactElement {
  const translate = useTranslate();
  const [filter, setFilter] = useState<Filter>('all');
  const [{ firstIndex, lastIndex }, setVisibleRange] = useState(INITIAL_RANGE);
  const [isScrolling, setIsScrolling] = useState(false);
  const scheduleScrollEnd = useDebouncedCallback(() => setIsScrolling(false), SCROLL_END_DELAY_MS);
  const designs = useMemo(
    () => DESIGNS.filter(({ category }) => filter === 'all' || category === filter),
    [filter],
  );
  const endIndex = lastIndex + 1 + (useIsFocused() ? PREFETCH_COUNT : 0);
  // In a browser the sheet shares the app's thread, so drawing during a scroll would drop frames.
  const requestedIds = isScrolling ? [] : designs.slice(firstIndex, endIndex).map(({ id }) => id);
  const { sheet, view } = useSheet(useHost().SheetFrame, translate(EDITOR.page));
  const biodataDocument = useDocumentOnFocus();
  const thumbnails = useThumbnails(
    sheet,
    useContentLoader(biodataDocument),
    requestedIds,
    THUMBNAIL_WIDTH_PX,
  );

  const trackVisibleRange = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const indexes = viewableItems.map(({ index }) => index ?? 0);
    if (indexes.length > 0)
      setVisibleRange({ firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) });
  }, []);

  function trackScroll(): void {
    setIsScrolling(true);
    scheduleScrollEnd();
  }

  function selectFilter(selected: Filter): void {
    setFilter(selected);
    setVisibleRange(INITIAL_RANGE);
  }

  return (
    <>
      {thumbnails.hasFailed && (
        <PageFailureNotice biodataDocument={biodataDocument} onRetry={thumbnails.retry} />
      )}
      <View style={styles.filters}>
        <ChoiceChips
          testIDPrefix="filter"
          label={translate(DESIGN.filter)}
          values={FILTERS}
          selectedValue={filter}
          getLabel={(value) => translate(DESIGN_FILTERS[value])}
          onSelect={selectFilter}
        />
      </View>
      <FlatList<Design>
        key={filter}
        testID="gallery"
        data={designs}
        extraData={thumbnails.dataUris}
        numColumns={2}
        initialNumToRender={3}
        renderItem={({ item }) => <DesignTile design={item} dataUri={thumbnails.dataUris[item.id]} />}
        onScroll={trackScroll}
        onViewableItemsChanged={trackVisibleRange}
        contentContainerStyle={styles.gallery}
      />
      <Offscreen>{view}</Offscreen>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { ...COLUMN_STYLE, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
  gallery: { ...COLUMN_STYLE, paddingHorizontal: 8, paddingBottom: 8 },
});
