// It must run before any module creates a schema.
import './configure-zod';
import './inactive-screens.css';
import './styles.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import type { TopBanner } from '../src/navigation/WindowFrame';
import { createBrowserAdapters } from './adapters';
import { subscribeToSessionChanges } from './adapters/storage.adapter';
import { AppLinkBanner } from './AppLinkBanner';
import { pressFocusedControl } from './keyboard';
import { useUnloadWarning } from './useUnloadWarning';

const adapters = createBrowserAdapters();

/** The only component of this entry point inside the navigator, which `useUnloadWarning` reads. */
const Banner: TopBanner = ({ route }) => {
  useUnloadWarning();
  return <AppLinkBanner route={route} />;
};

function Root() {
  return <App adapters={adapters} Banner={Banner} />;
}

// All tabs share one stored session, and the stores read it only at start-up.
subscribeToSessionChanges(() => window.location.reload());
// Pressable stops the propagation of Enter, hence the capture phase.
document.addEventListener('keydown', pressFocusedControl, { capture: true });
registerRootComponent(Root);
