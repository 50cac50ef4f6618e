import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 100;
const HELD_SCALE = 1.35;

/** Records while held, and a slide to the left cancels. A tap records hands-free. */
export function RecordButton({ voiceNote, disabled }) {
  const { t } = useTranslation();
  const offsetX = useSharedValue(0);
  const { isHeld } = voiceNote;
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { scale: withTiming(isHeld ? HELD_SCALE : 1) }],
  }));

  function followFinger({ translationX }) {
    if (!voiceNote.store.getState().isHeld) return;
    const isCancelled = translationX < -CANCEL_DISTANCE;
    offsetX.set(isCancelled ? withTiming(0) : Math.min(translationX, 0));
    if (isCancelled) voiceNote.discard();
  }

  function endHold(_event, isCompleted) {
    offsetX.set(withTiming(0));
    voiceNote.release({ isInterrupted: !isCompleted });
  }

  const holdGesture = Gesture.Pan()
    .withTestId('hold-to-record')
    .runOnJS(true)
    .enabled(!disabled)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => voiceNote.start({ isHeld: true }))
    .onUpdate(followFinger)
    .onEnd(endHold);

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View style={style}>
        <IconButton
          icon={Mic}
          tone={disabled ? 'surface' : 'accent'}
          label={t('chat:recording.start')}
          disabled={disabled}
          onPress={() => voiceNote.start({ isHeld: false })}
          // A press that became a hold must not also count as a tap.
          delayLongPress={HOLD_DELAY_MS}
          onLongPress={() => {}}
        />
      </Animated.View>
    </GestureDetector>
  );
}
