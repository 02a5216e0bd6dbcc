import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { COMMON } from '../i18n/messages/common';
import { Button } from './Button';
import { Notice, type Tone } from './Notice';
import { CORNER_RADIUS, MAX_CONTENT_WIDTH } from './theme';
import { useTranslate } from './translation';

const VISIBLE_MS = 8_000;
/** Clears the app bar and the tab strip, so that a toast never covers Back. */
const TOP_OFFSET = 112;

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An error stays until it is closed or the screen changes. */
export function showToast(content: ToastContent): void {
  Toast.show({ type: 'notice', props: content, autoHide: content.tone !== 'error' });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastNotice({ message, tone, action }: ToastContent): ReactElement {
  const translate = useTranslate();

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View role="complementary" style={styles.toast}>
      <Notice testID="toast" message={message} tone={tone}>
        <Button testID="toast-close" mode="text" label={translate(COMMON.close)} onPress={hideToast} />
        {action && <Button testID="toast-action" mode="text" label={action.label} onPress={runAction} />}
      </Notice>
    </View>
  );
}

const TOAST_CONFIG = {
  notice: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastNotice {...props} />,
};

export function ToastOutlet(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + TOP_OFFSET}
      visibilityTime={VISIBLE_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '94%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.4)',
  },
});
