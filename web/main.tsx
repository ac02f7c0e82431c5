// It must run before any module creates a schema.
import './configure-zod';
import './styles.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserAdapters } from './adapters';
import { subscribeToSessionChanges } from './adapters/storage.adapter';
import { AppLinkBanner } from './AppLinkBanner';

const adapters = createBrowserAdapters();

function Root() {
  return <App adapters={adapters} Banner={AppLinkBanner} />;
}

// All tabs share one stored session, and the stores read it only at start-up.
subscribeToSessionChanges(() => window.location.reload());
registerRootComponent(Root);
