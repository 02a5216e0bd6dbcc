import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../biodata/model';
import { STUDIO } from '../../i18n/messages/studio';
import { updatePhoto } from '../../store/pictures';
import { Block } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';
import { StoredImage } from '../shared/StoredImage';
import { useTaskRunner } from '../shared/useTaskRunner';

/** The original and the studio photo side by side. */
export function PhotoChoice({ photo }: { photo: Photo }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const id = useBiodataId();
  const { runTask } = useTaskRunner();
  const choices = [
    { testID: 'use-original', label: STUDIO.useOriginal, uri: photo.croppedUri, useStudio: false },
    { testID: 'use-studio', label: STUDIO.useStudio, uri: photo.studioUri, useStudio: true },
  ];
  return (
    <Block>
      <Heading>{translate(STUDIO.choose)}</Heading>
      <View style={styles.choices}>
        {choices.map(({ testID, label, uri, useStudio }) => (
          <Tile
            key={testID}
            testID={testID}
            label={translate(label)}
            isSelected={photo.useStudio === useStudio}
            onPress={() =>
              runTask('photo.choose', () => dispatch(updatePhoto(id, photo.croppedUri, { useStudio })))
            }
            style={styles.choice}
          >
            <StoredImage uri={uri} style={styles.picture} />
          </Tile>
        ))}
      </View>
      <Text variant="hint">{translate(STUDIO.chooseHint)}</Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: 8 },
  choice: { flex: 1 },
  picture: { width: '100%' },
});
