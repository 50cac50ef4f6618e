export { ViewerScreen as default } from '../../../src/features/viewer/ViewerScreen';
