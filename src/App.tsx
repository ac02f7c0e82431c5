import { useEffect, useState } from 'react';

import { AppProviders } from './components/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { TopBanner } from './navigation/WindowFrame';
import {
  createDependencies,
  hydrateStores,
  startDependencies,
} from './stores/dependencies';
import type { Adapters } from './types/adapters';

interface AppProps {
  /** Read once, on mount. */
  adapters: Adapters;
  Banner?: TopBanner;
}

export function App({ adapters, Banner }: AppProps) {
  const [dependencies] = useState(() => createDependencies(adapters));
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores(dependencies.stores).finally(() => setIsHydrated(true));
    return startDependencies(dependencies);
  }, [dependencies]);

  return (
    <AppProviders dependencies={dependencies}>
      {isHydrated && <RootNavigator Banner={Banner} />}
    </AppProviders>
  );
}
