import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';
import type { Host } from '../../host';
import { resolveLanguage } from '../../i18n/language';
import type { AppStore } from '../../store/createStore';
import { InterceptBackContext } from '../../ui/Dialog';
import { DARK_THEME, LIGHT_THEME } from '../../ui/theme';
import { LanguageContext } from '../../ui/translation';
import { HostContext, useAppSelector, useHost } from '../shared/appContext';

function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = useHost();
  const language =
    useAppSelector((state) => state.settings.appLanguage) ?? resolveLanguage(device.getLanguageCode());
  useEffect(() => device.declareLanguage?.(language), [device, language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function Providers({
  host,
  store,
  children,
}: {
  host: Host;
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <HostContext value={host}>
      <StoreProvider store={store}>
        <ThemeProvider theme={theme}>
          <InterceptBackContext value={host.device.interceptBack}>
            <LanguageProvider>{children}</LanguageProvider>
          </InterceptBackContext>
        </ThemeProvider>
      </StoreProvider>
    </HostContext>
  );
}
