import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { openRecord } from '../../navigation/navigation';
import { getAdjacentStatus } from './taskRules';
import { useSetStatus } from './useSetStatus';

const SWIPE_THRESHOLD = 64;
// Leaves the screen's edge to the system's back gesture.
const HIT_SLOP = { left: -16 };

function SwipeAction({ icon, label, tone }) {
  const { background, color } = TONES[tone];

  return (
    <View aria-hidden className={`w-24 items-center justify-center gap-0.5 ${background}`}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/**
 * Renders `row` for the task. A swipe to the right moves it to its next status, and a swipe to
 * the left moves it back. Screen readers get both as actions.
 */
export const SwipeableTask = memo(function SwipeableTask({ task, row: Row, ...rowProps }) {
  const { t } = useTranslation();
  const setStatus = useSetStatus('tasks');
  const swipeableRef = useRef(null);
  const isDraggingRef = useRef(false);
  const nextStatus = getAdjacentStatus(task.status, 1);
  const previousStatus = getAdjacentStatus(task.status, -1);
  const nextLabel = nextStatus && t(`projects:swipe.${nextStatus}`);
  const previousLabel = previousStatus && t(`projects:taskStatuses.${previousStatus}`);

  async function handleSwipe(direction) {
    // The list recycles this row for another task, which must not start out shifted.
    swipeableRef.current.reset();
    await setStatus(task, direction === SwipeDirection.RIGHT ? nextStatus : previousStatus);
    isDraggingRef.current = false;
  }

  // The row moves with the finger, so the end of a drag can also count as a press on it.
  function openUnlessDragged() {
    if (!isDraggingRef.current) openRecord('tasks', task.id);
  }

  const renderNextAction = () => (
    <SwipeAction icon={nextStatus === 'done' ? Check : Play} label={nextLabel} tone="accent" />
  );
  const renderPreviousAction = () => (
    <SwipeAction icon={Undo2} label={previousLabel} tone="neutral" />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      testID={`swipe-${task.id}`}
      hitSlop={HIT_SLOP}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={nextStatus && renderNextAction}
      renderRightActions={previousStatus && renderPreviousAction}
      onSwipeableOpenStartDrag={() => (isDraggingRef.current = true)}
      onSwipeableClose={() => (isDraggingRef.current = false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <View className="bg-surface">
        <Row
          task={task}
          accessibilityActions={[
            { name: nextStatus, label: nextLabel },
            { name: previousStatus, label: previousLabel },
          ].filter((action) => action.name)}
          onAccessibilityAction={(event) => setStatus(task, event.nativeEvent.actionName)}
          onPress={openUnlessDragged}
          {...rowProps}
        />
      </View>
    </Swipeable>
  );
});
