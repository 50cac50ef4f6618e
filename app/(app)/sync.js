export { SyncScreen as default } from '../../src/features/syncStatus/SyncScreen';
