// It must run before any module creates a schema.
import './configure-zod';
import './inactive-screens.css';
import './styles.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserAdapters } from './adapters';
import { subscribeToSessionChanges } from './adapters/storage.adapter';
import { AppLinkBanner } from './AppLinkBanner';
import { pressFocusedControl } from './keyboard';

const adapters = createBrowserAdapters();

function Root() {
  return <App adapters={adapters} Banner={AppLinkBanner} />;
}

// All tabs share one stored session, and the stores read it only at start-up.
subscribeToSessionChanges(() => window.location.reload());
// Pressable stops the propagation of Enter, hence the capture phase.
document.addEventListener('keydown', pressFocusedControl, { capture: true });
registerRootComponent(Root);
