import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadingOverlay } from '../../ui/Spinner';

/**
 * Returns a route that loads its screen on first use. `React.lazy` would keep a failed import for good,
 * and Suspense holds its fallback for 300 ms however quickly the screen loads.
 */
export function createLazyRoute(importScreen: () => Promise<ComponentType>): ComponentType {
  let cachedScreen: ReactElement | undefined;

  return function LazyRoute(): ReactElement {
    const [screen, setScreen] = useState(cachedScreen);
    const [importError, setImportError] = useState<unknown>();

    useEffect(() => {
      importScreen().then((Screen) => {
        cachedScreen ??= <Screen />;
        setScreen(cachedScreen);
      }, setImportError);
    }, []);

    if (importError) throw importError;
    return screen ?? <LoadingOverlay />;
  };
}
