import { backgroundSync } from './backgroundSync';
import { createPushService } from './createPushService';

export function createPushServices() {
  return { push: createPushService(), backgroundSync };
}
