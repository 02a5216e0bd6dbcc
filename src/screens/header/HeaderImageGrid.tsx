import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Emblem } from '../../biodata/document';
import { MAX_HEADER_IMAGE_SIDE_PX } from '../../biodata/limits';
import { HEADER_IMAGE_IDS, type HeaderImageId } from '../../biodata/model';
import { listEmblems } from '../../biodata/toDocument';
import { PORTRAIT_DATA_URIS } from '../../designs/generated/portraits';
import { HEADER, HEADER_IMAGE_NAMES } from '../../i18n/messages/header';
import { optionsChanged } from '../../store/edits';
import { replaceHeaderImage } from '../../store/pictures';
import { Button } from '../../ui/Button';
import { BanIcon, ImagePlusIcon } from '../../ui/icons';
import { Block } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';
import { useBiodata, useBiodataId, useEditDispatch } from '../shared/BiodataScope';
import { StoredImage } from '../shared/StoredImage';
import { useImagePick } from '../shared/useImagePick';
import { useTaskRunner } from '../shared/useTaskRunner';

const PICTURE_SIZE = 78;
/** From this font scale, the tiles' names need two columns instead of three. */
const LARGE_FONT_SCALE = 1.25;

function EmblemPicture({ emblem }: { emblem: Emblem }): ReactElement {
  if (emblem.kind === 'custom') return <StoredImage uri={emblem.uri} style={styles.picture} />;
  return <Image source={{ uri: PORTRAIT_DATA_URIS[emblem.id] }} style={[styles.picture, styles.disc]} />;
}

export function HeaderImageGrid(): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const dispatchEdit = useEditDispatch();
  const id = useBiodataId();
  const selectedId = useBiodata((biodata) => biodata.headerImageId);
  const customHeaderImage = useBiodata((biodata) => biodata.customHeaderImage);
  const { runTask } = useTaskRunner();
  const { pickImage, problemNotice } = useImagePick();
  const flexBasis = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? '45%' : '30%';

  function pickOwnImage(): Promise<void> {
    return runTask('header.pick', async () => {
      const image = await pickImage(MAX_HEADER_IMAGE_SIDE_PX);
      if (image) await dispatch(replaceHeaderImage(id, image));
    });
  }

  function selectImage(headerImageId: HeaderImageId): void {
    if (headerImageId === 'custom' && !customHeaderImage) void pickOwnImage();
    else dispatchEdit(optionsChanged({ headerImageId }));
  }

  function renderTile(headerImageId: HeaderImageId): ReactElement {
    const emblems = listEmblems({ headerImageId, customHeaderImage });
    const PlaceholderIcon = headerImageId === 'none' ? BanIcon : ImagePlusIcon;
    return (
      <Tile
        key={headerImageId}
        testID={`header-${headerImageId}`}
        label={translate(HEADER_IMAGE_NAMES[headerImageId])}
        isSelected={headerImageId === selectedId}
        onPress={() => selectImage(headerImageId)}
        style={{ flexGrow: 1, flexBasis: emblems.length > 1 ? '64%' : flexBasis }}
      >
        <View style={styles.emblems}>
          {emblems.map((emblem, index) => (
            <EmblemPicture key={index} emblem={emblem} />
          ))}
          {emblems.length === 0 && <PlaceholderIcon color={colors.outline} size={44} strokeWidth={1.5} />}
        </View>
      </Tile>
    );
  }

  return (
    <>
      <Block>
        <Heading>{translate(HEADER.image)}</Heading>
        <View style={styles.grid}>{HEADER_IMAGE_IDS.map(renderTile)}</View>
        {selectedId === 'custom' && (
          <Button
            testID="replace-header-image"
            mode="text"
            icon={ImagePlusIcon}
            label={translate(HEADER.replaceImage)}
            onPress={pickOwnImage}
          />
        )}
      </Block>
      {problemNotice}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  emblems: { flexDirection: 'row', alignItems: 'center', gap: 8, height: PICTURE_SIZE, marginTop: 4 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, aspectRatio: 1 },
  disc: { borderRadius: PICTURE_SIZE / 2 },
});
