// It must run before any module creates a schema.
import './configure-zod';
import './styles.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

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
document.addEventListener('keydown', pressFocusedControl);
// Off by default in browsers, where an inactive tab's controls then keep taking the keyboard focus.
enableScreens();
registerRootComponent(Root);
