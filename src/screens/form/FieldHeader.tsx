import { createContext, memo, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Field } from '../../biodata/model';
import { COMMON } from '../../i18n/messages/common';
import { FORM } from '../../i18n/messages/form';
import { fieldVisibilityChanged } from '../../store/edits';
import { IconAction } from '../../ui/IconAction';
import { EyeIcon, EyeOffIcon, GripVerticalIcon, MoreIcon } from '../../ui/icons';
import { DragHandle } from '../../ui/sortable/DragHandle';
import { Text } from '../../ui/Text';
import { GUTTER, MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { useEditDispatch } from '../shared/BiodataScope';

export const OpenFieldMenuContext = createContext<(fieldId: string) => void>(() => {});

interface Props {
  fieldId: string;
  fieldKey: Field['key'];
  label: string;
  isHidden: boolean;
}

/** The drag handle and the long press are shortcuts: the More menu does both for keyboards and screen readers. */
export const FieldHeader = memo(function FieldHeader({
  fieldId,
  fieldKey,
  label,
  isHidden,
}: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const dispatchEdit = useEditDispatch();
  const openFieldMenu = useContext(OpenFieldMenuContext);
  return (
    <View style={styles.header}>
      <Pressable
        testID={`label-${fieldKey}`}
        accessible={false}
        tabIndex={-1}
        onLongPress={() => openFieldMenu(fieldId)}
        style={styles.label}
      >
        <Text variant="label" selectable={false} color={isHidden ? 'onSurfaceVariant' : 'onSurface'}>
          {label}
        </Text>
      </Pressable>
      <IconAction
        testID={`hide-${fieldKey}`}
        icon={isHidden ? EyeIcon : EyeOffIcon}
        label={translate(isHidden ? FORM.show : FORM.hide)}
        subject={label}
        onPress={() => dispatchEdit(fieldVisibilityChanged({ fieldId, hidden: !isHidden }))}
      />
      <IconAction
        testID={`menu-${fieldKey}`}
        icon={MoreIcon}
        label={translate(COMMON.more)}
        subject={label}
        onPress={() => openFieldMenu(fieldId)}
      />
      <DragHandle id={fieldId} testID={`drag-${fieldKey}`} style={styles.handle}>
        <GripVerticalIcon color={colors.onSurfaceVariant} size={22} />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          selectable={false}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {translate(FORM.drag)}
        </Text>
      </DragHandle>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: GUTTER, paddingRight: 6 },
  label: { flex: 1, justifyContent: 'flex-end', minHeight: MIN_TARGET_SIZE, paddingBottom: 2 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingTop: 4,
  },
});
