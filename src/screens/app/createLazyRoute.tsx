import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadingOverlay } from '../../ui/Spinner';

type ScreenModule = { default: ComponentType };

/**
 * Returns a route that loads its screen on first use. `React.lazy` would keep a failed import for good,
 * and Suspense holds its fallback for 300 ms however quickly the screen loads.
 */
export function createLazyRoute(importScreen: () => Promise<ScreenModule>): ComponentType {
  let cachedModule: ScreenModule | undefined;

  return function LazyRoute(): ReactElement {
    const [screenModule, setScreenModule] = useState(cachedModule);
    const [importError, setImportError] = useState<unknown>();

    useEffect(() => {
      importScreen().then((imported) => {
        cachedModule ??= imported;
        setScreenModule(cachedModule);
      }, setImportError);
    }, []);

    if (importError) throw importError;
    return screenModule ? <screenModule.default /> : <LoadingOverlay />;
  };
}
