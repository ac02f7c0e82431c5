import { useEffect, useState } from 'react';

import { AppProviders } from './components/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import {
  createDependencies,
  hydrateStores,
  startDependencies,
} from './stores/dependencies';
import type { Adapters } from './types/adapters';

/** `adapters` is read once, on mount. */
export function App({ adapters }: { adapters: Adapters }) {
  const [dependencies] = useState(() => createDependencies(adapters));
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores(dependencies.stores).finally(() => setIsHydrated(true));
    return startDependencies(dependencies);
  }, [dependencies]);

  return (
    <AppProviders dependencies={dependencies}>
      {isHydrated && <RootNavigator />}
    </AppProviders>
  );
}
