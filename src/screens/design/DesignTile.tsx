import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Design } from '../../designs/design';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../../designs/frame';
import { DESIGN } from '../../i18n/messages/design';
import { optionsChanged } from '../../store/edits';
import { Tile } from '../../ui/Tile';
import { useTranslate } from '../../ui/translation';
import { useBiodata, useEditDispatch } from '../shared/BiodataScope';
import { FRAME_IMAGES } from './generated/frameImages';

interface Props {
  design: Design;
  /** The family's own text and pictures, once they are drawn. */
  contentUri: string | undefined;
}

export const DesignTile = memo(function DesignTile({ design, contentUri }: Props): ReactElement {
  const translate = useTranslate();
  const dispatchEdit = useEditDispatch();
  const isSelected = useBiodata((biodata) => biodata.designId === design.id);
  return (
    <View style={styles.cell}>
      <Tile
        testID={`design-${design.id}`}
        label={translate(design.name)}
        hint={design.isLowInk ? translate(DESIGN.lowInk) : undefined}
        isSelected={isSelected}
        onPress={() => dispatchEdit(optionsChanged({ designId: design.id }))}
        style={styles.tile}
      >
        <View style={[styles.page, { backgroundColor: design.palette.paper }]}>
          <Image testID="frame" source={FRAME_IMAGES[design.id]} fadeDuration={0} style={styles.layer} />
          {contentUri !== undefined && (
            <Image testID="thumbnail" source={{ uri: contentUri }} fadeDuration={0} style={styles.layer} />
          )}
        </View>
      </Tile>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: '50%', padding: 4 },
  tile: { flexGrow: 1 },
  page: { width: '100%', aspectRatio: PAGE_WIDTH_MM / PAGE_HEIGHT_MM },
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
