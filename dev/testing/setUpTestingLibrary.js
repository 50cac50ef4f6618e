import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// Responses and socket messages update the screen at any time, as they do on a phone, so React
// must not expect each update inside act(). Testing Library still wraps render and events in it.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
