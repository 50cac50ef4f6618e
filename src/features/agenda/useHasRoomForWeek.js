import { useWindowDimensions } from 'react-native';

const MIN_TARGET_WIDTH = 44;
// The page's margins and a card's padding, on both sides.
const HORIZONTAL_INSET = 52;

/** Whether seven touch targets fit side by side in a card with its usual margins. */
export function useHasRoomForWeek() {
  return useWindowDimensions().width - HORIZONTAL_INSET >= 7 * MIN_TARGET_WIDTH;
}
