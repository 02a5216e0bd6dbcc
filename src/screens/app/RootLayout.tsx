import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { flushEdits } from '../../store/saving';
import { AppNoticeContext } from '../../ui/Screen';
import { useColors } from '../../ui/theme';
import { hideToast, ToastOutlet } from '../../ui/toast';
import { useAppDispatch } from '../shared/appContext';
import { SaveFailureNotice } from './SaveFailureNotice';

const SAVE_FAILURE_NOTICE = <SaveFailureNotice />;

export function RootLayout(): ReactElement {
  const dispatch = useAppDispatch();
  const backgroundStyle = { flex: 1, backgroundColor: useColors().background };
  const pathname = usePathname();

  useEffect(() => {
    hideToast();
    void dispatch(flushEdits());
  }, [dispatch, pathname]);

  return (
    <View style={backgroundStyle}>
      <StatusBar style="light" />
      <AppNoticeContext value={SAVE_FAILURE_NOTICE}>
        <Stack screenOptions={{ headerShown: false, contentStyle: backgroundStyle }} />
      </AppNoticeContext>
      <ToastOutlet />
    </View>
  );
}
