import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createRuntime } from './src/createRuntime';
import { createDeviceServices } from './src/services/createDeviceServices';

const runtime = createRuntime(createDeviceServices());

function Root() {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
