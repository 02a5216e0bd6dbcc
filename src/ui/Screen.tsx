import { router } from 'expo-router';
import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../i18n/messages/common';
import { IconAction } from './IconAction';
import { ArrowLeftIcon } from './icons';
import { Heading } from './Text';
import { GUTTER, MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, useColors } from './theme';
import { useTranslate } from './translation';

interface Props {
  title: string;
  status?: ReactNode;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  tabs?: ReactNode;
  children: ReactNode;
}

/** A notice that every screen shows under its app bar, where the keyboard cannot cover it. */
export const AppNoticeContext = createContext<ReactNode>(null);

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The app bar above a screen's content, clear of the system bars and the keyboard. */
export function Screen({ title, status, leading, actions, tabs, children }: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const appNotice = useContext(AppNoticeContext);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View role="banner" style={[sideInsets, { paddingTop: insets.top, backgroundColor: colors.appBar }]}>
        <View style={styles.appBar}>
          {leading ?? (
            <IconAction
              testID="back"
              icon={ArrowLeftIcon}
              label={translate(COMMON.back)}
              color="onAppBar"
              onPress={goBack}
            />
          )}
          <View style={styles.fill}>
            <Heading level={1} color="onAppBar" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </Heading>
            {status}
          </View>
          {actions}
        </View>
        {tabs}
      </View>
      <View role="main" style={[styles.fill, sideInsets, { paddingBottom: insets.bottom }]}>
        {appNotice}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Centres a column of readable width on wide screens. */
export const COLUMN_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

export function ScrollColumn({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[COLUMN_STYLE, contentContainerStyle]}
    />
  );
}

/** Content with the screen's side margins. List items bring their own. */
export function Block({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

/** Holds a screen's main action. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.bottomBar, { borderColor: useColors().outlineVariant }]}>
      <View style={styles.bottomBarContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  appBar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, paddingHorizontal: 6 },
  block: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  bottomBar: { borderTopWidth: 1 },
  bottomBarContent: { ...COLUMN_STYLE, gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});
