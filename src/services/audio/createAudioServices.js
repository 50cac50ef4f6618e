import { openPlayer } from './openPlayer';
import { recorder } from './recorder';

export function createAudioServices() {
  return { audio: { openPlayer }, recorder };
}
