import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createRuntime } from '../../src/createRuntime';
import { createPreviewServices } from './createPreviewServices';

const runtime = createRuntime(createPreviewServices());

function Root() {
  return <App runtime={runtime} />;
}

registerRootComponent(Root);
