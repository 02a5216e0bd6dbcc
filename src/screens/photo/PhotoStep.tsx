import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ORIGINAL_SIDE_PX } from '../../biodata/limits';
import { getActivePhotoUri } from '../../biodata/photoUris';
import { COMMON } from '../../i18n/messages/common';
import { PHOTO } from '../../i18n/messages/photo';
import { removePhoto, replacePhoto } from '../../store/pictures';
import { Button } from '../../ui/Button';
import { ConfirmDeletePanel } from '../../ui/ConfirmDeletePanel';
import { DialogModal } from '../../ui/Dialog';
import { CropIcon, ImagePlusIcon, TrashIcon } from '../../ui/icons';
import { Block, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { useAppDispatch, useHost } from '../shared/appContext';
import { useBiodata, useBiodataId } from '../shared/BiodataScope';
import { StoredImage } from '../shared/StoredImage';
import { useImagePick } from '../shared/useImagePick';
import { useTaskRunner } from '../shared/useTaskRunner';
import { PhotoChoice } from './PhotoChoice';
import { StudioPanel } from './StudioPanel';

export function PhotoStep(): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { imagePicker, photos } = useHost();
  const id = useBiodataId();
  const photo = useBiodata((biodata) => biodata.photo);
  const { runningTask, runTask } = useTaskRunner();
  const { pickImage, problemNotice } = useImagePick();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function cropAndStore(original: Uint8Array): Promise<void> {
    const cropped = await imagePicker.cropImage(original, {
      title: translate(PHOTO.cropTitle),
      hint: translate(PHOTO.cropHint),
      done: translate(PHOTO.cropDone),
      cancel: translate(COMMON.cancel),
      zoom: translate(PHOTO.cropZoom),
      rotate: translate(PHOTO.cropRotate),
    });
    if (cropped) await dispatch(replacePhoto(id, original, cropped));
  }

  async function pickPhoto(): Promise<void> {
    const image = await pickImage(MAX_ORIGINAL_SIDE_PX);
    if (image) await cropAndStore(image.bytes);
  }

  async function cropAgain(originalUri: string): Promise<void> {
    const original = await photos.read(originalUri);
    await (original ? cropAndStore(original) : pickPhoto());
  }

  const pickProps = {
    testID: 'pick-photo',
    icon: ImagePlusIcon,
    isBusy: runningTask === 'photo.pick',
    onPress: () => runTask('photo.pick', pickPhoto),
  };
  return (
    <ScrollColumn>
      {problemNotice}
      {photo?.studioUri && <PhotoChoice photo={photo} />}
      <Block>
        <View style={styles.photoRow}>
          {!photo?.studioUri && (
            <StoredImage
              uri={getActivePhotoUri(photo)}
              label={translate(PHOTO.current)}
              style={styles.photo}
            />
          )}
          <View style={[styles.besidePhoto, Boolean(photo?.studioUri) && styles.belowChoice]}>
            {photo ? (
              <>
                <Button {...pickProps} mode="text" label={translate(PHOTO.replace)} />
                <Button
                  testID="recrop"
                  mode="text"
                  icon={CropIcon}
                  label={translate(PHOTO.recrop)}
                  onPress={() => runTask('photo.crop', () => cropAgain(photo.originalUri))}
                />
                <Button
                  testID="remove-photo"
                  mode="text"
                  icon={TrashIcon}
                  label={translate(COMMON.delete)}
                  onPress={() => setIsConfirmingRemoval(true)}
                />
              </>
            ) : (
              <Text>{translate(PHOTO.optional)}</Text>
            )}
          </View>
        </View>
        {!photo && <Button {...pickProps} mode="tonal" label={translate(PHOTO.pick)} />}
      </Block>
      {!photo?.studioUri && <StudioPanel photo={photo} />}
      {isConfirmingRemoval && (
        <DialogModal title={translate(PHOTO.removeTitle)} onClose={() => setIsConfirmingRemoval(false)}>
          <ConfirmDeletePanel
            title={translate(PHOTO.removeTitle)}
            message={translate(PHOTO.removeBody)}
            onConfirm={() => runTask('photo.remove', () => dispatch(removePhoto(id)))}
            onClose={() => setIsConfirmingRemoval(false)}
          />
        </DialogModal>
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  photo: { width: '48%', maxWidth: 220 },
  belowChoice: { flexDirection: 'row', flexWrap: 'wrap' },
  besidePhoto: { flex: 1, alignItems: 'flex-start' },
});
