import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../i18n/messages/common';
import { IconAction } from './IconAction';
import { CloseIcon } from './icons';
import { BottomBar, COLUMN_STYLE } from './Screen';
import { Heading } from './Text';
import { GUTTER, useColors } from './theme';
import { useTranslate } from './translation';

/** Lets the host close a dialog on Back. It returns the function that stops intercepting. */
export const InterceptBackContext = createContext<((listener: () => void) => () => void) | undefined>(
  undefined,
);

interface Props {
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The modal of a dialog. A menu changes panels inside one, because iOS presents no modal while another closes. */
export function DialogModal({
  title,
  onClose,
  children,
}: Pick<Props, 'title' | 'onClose' | 'children'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  const interceptBack = useContext(InterceptBackContext);
  useEffect(() => interceptBack?.(onClose), [interceptBack, onClose]);

  // A screen stays mounted under the next one, and its modal would cover that.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}>
          {children}
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function DialogPanel({ title, onClose, footer, scrollRef, children }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <>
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
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer !== undefined && <BottomBar>{footer}</BottomBar>}
    </>
  );
}

/** A modal panel at the bottom edge. It is open while it is mounted. */
export function Dialog(props: Props): ReactElement {
  return (
    <DialogModal title={props.title} onClose={props.onClose}>
      <DialogPanel {...props} />
    </DialogModal>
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
