export { UnknownRouteScreen as default } from '../src/features/shell/UnknownRouteScreen';
