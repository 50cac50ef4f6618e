import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addMonths } from '../../../lib/dates';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_FRACTION = 0.3;
const MOMENTUM_SECONDS = 0.15;
const ENTRANCE_FRACTION = 0.25;
const SLIDE = { duration: 220 };
const NEIGHBOR_STYLE = { position: 'absolute', top: 0, left: 0, right: 0 };

const toPageIndex = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));

function slideTo(pageIndex, setIsSwiping) {
  'worklet';
  return withTiming(pageIndex, SLIDE, (isFinished) => {
    if (isFinished) scheduleOnRN(setIsSwiping, false);
  });
}

function Page({ index, position, width, isCurrent, children }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[isCurrent ? null : NEIGHBOR_STYLE, slideStyle]}>
      {children}
    </Animated.View>
  );
}

/**
 * Shows `renderMonth(month)`, and calls `onPage(-1 or 1)` after a swipe. `isSwipingRef` is true from
 * the start of a swipe until the page settles.
 */
export function MonthPager({ month, renderMonth, onPage, isSwipingRef }) {
  const pageIndex = toPageIndex(month);
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);
  const [width, setWidth] = useState(0);
  // The neighbors are mounted only during a swipe, so an edit recomputes one month and not three.
  const [isSwiping, setIsSwiping] = useState(false);

  useImperativeHandle(isSwipingRef, () => isSwiping, [isSwiping]);

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - targetIndex.get());
    if (direction === 0) return;
    targetIndex.set(pageIndex);
    const entrance = withTiming(pageIndex - direction * ENTRANCE_FRACTION, { duration: 0 });
    position.set(withSequence(entrance, slideTo(pageIndex, setIsSwiping)));
  }, [pageIndex, position, targetIndex]);

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => position.set(targetIndex.get() - translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const travel = -(translationX + velocityX * MOMENTUM_SECONDS) / width;
      const step = isCompleted && Math.abs(travel) > PAGE_CHANGE_FRACTION ? Math.sign(travel) : 0;
      targetIndex.set(targetIndex.get() + step);
      position.set(slideTo(targetIndex.get(), setIsSwiping));
      if (step !== 0) scheduleOnRN(onPage, step);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        testID="month-pager"
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {(isSwiping ? [-1, 0, 1] : [0]).map((offset) => (
          <Page
            key={pageIndex + offset}
            index={pageIndex + offset}
            position={position}
            width={width}
            isCurrent={offset === 0}
          >
            {renderMonth(addMonths(month, offset))}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
