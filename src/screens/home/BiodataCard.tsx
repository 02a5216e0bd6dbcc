import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, toLocalIsoDate } from '../../biodata/dates';
import type { Biodata } from '../../biodata/model';
import { getActivePhotoUri } from '../../biodata/photoUris';
import { getDisplayTitle, getPersonName } from '../../biodata/titles';
import { getDesign } from '../../designs/catalogue';
import { COMMON } from '../../i18n/messages/common';
import { HOME } from '../../i18n/messages/home';
import { IconAction } from '../../ui/IconAction';
import { MoreIcon } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { GUTTER, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppLanguage, useTranslate } from '../../ui/translation';
import { getEditorPath } from '../shared/paths';
import { StoredImage } from '../shared/StoredImage';

interface Props {
  biodata: Biodata;
  onOpenMenu(biodataId: string): void;
}

export const BiodataCard = memo(function BiodataCard({ biodata, onOpenMenu }: Props): ReactElement {
  const translate = useTranslate();
  const language = useAppLanguage();
  const colors = useColors();
  const title = getDisplayTitle(biodata) || translate(HOME.untitled);
  const personName = getPersonName(biodata);
  const date = formatDate(toLocalIsoDate(new Date(biodata.updatedAt)), language);
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Touchable
        testID="card"
        onPress={() => router.navigate(getEditorPath(biodata.id, 'form'))}
        style={styles.card}
      >
        <StoredImage uri={getActivePhotoUri(biodata.photo)} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {!title.includes(personName) && <Text numberOfLines={1}>{personName}</Text>}
          <Text variant="hint">
            {translate(HOME.cardDesign, { name: translate(getDesign(biodata.designId).name) })}
          </Text>
          <Text variant="hint">{translate(HOME.cardDate, { date })}</Text>
        </View>
      </Touchable>
      <IconAction
        testID="card-menu"
        icon={MoreIcon}
        label={translate(COMMON.more)}
        subject={title}
        onPress={() => onOpenMenu(biodata.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, borderTopWidth: 1 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  thumbnail: { width: 60 },
  texts: { flex: 1 },
});
