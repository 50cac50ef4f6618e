import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createRuntime } from './src/createRuntime';
import { runBackgroundSync } from './src/features/reminders/runBackgroundSync';
import { createDeviceServices } from './src/services/createDeviceServices';

const runtime = createRuntime(createDeviceServices());

runtime.services.backgroundSync.defineTask(() => runBackgroundSync(runtime));

function Root() {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
