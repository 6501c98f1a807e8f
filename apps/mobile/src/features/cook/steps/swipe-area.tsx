import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '@weeknight/core/cooking/cook-machine.ts';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 56;
/** The part of the finger's translation that the content follows. */
const DRAG_RATIO = 0.35;

/** Reports a swipe to the left as `next` and to the right as `back`. Vertical drags still scroll. */
export function SwipeArea({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: (direction: Direction) => void }>): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = usePanGesture({
    testID: 'step-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX * DRAG_RATIO);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: 150 }));
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 'next' : 'back');
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
