import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_CATEGORIES } from '../../designs/design';
import { DESIGN, DESIGN_FILTERS } from '../../i18n/messages/design';
import { ChoiceChips } from '../../ui/Chip';
import { COLUMN_STYLE } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { DesignGallery, type DesignFilter } from './DesignGallery';

const FILTERS: readonly DesignFilter[] = ['all', ...DESIGN_CATEGORIES];

export function DesignStep(): ReactElement {
  const translate = useTranslate();
  const [filter, setFilter] = useState<DesignFilter>('all');
  return (
    <>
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
      <DesignGallery filter={filter} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { ...COLUMN_STYLE, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
});
