import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../i18n/messages/common';
import { IconAction } from './IconAction';
import { CloseIcon } from './icons';
import { BottomBar, COLUMN_STYLE } from './Screen';
import { Heading } from './Text';
import { GUTTER, useColors } from './theme';
import { useTranslate } from './translation';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A modal panel at the bottom edge. It is open while it is mounted. */
export function Dialog({ title, onClose, footer, scrollRef, children }: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  // A screen stays mounted under the next one, and its modal would cover that.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Heading variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Heading>
            <IconAction
              testID="dialog-close"
              icon={CloseIcon}
              label={translate(COMMON.close)}
              onPress={onClose}
            />
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <BottomBar>{footer}</BottomBar>}
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flexGrow: 1, minHeight: 32 },
  panel: { ...COLUMN_STYLE, flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingLeft: GUTTER },
  title: { flex: 1 },
  content: { paddingBottom: 8 },
});
