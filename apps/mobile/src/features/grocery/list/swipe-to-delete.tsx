import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';

/** A shorter swipe to the left is canceled on release. */
const DELETE_DISTANCE = 96;

export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function completeSwipe(): void {
    onDelete();
    // The list recycles this view for another item.
    swipeableRef.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillOpen={completeSwipe}
      childrenContainerStyle={styles.content}
      renderRightActions={(progress) => <DeleteAction progress={progress} />}
    >
      {children}
    </Swipeable>
  );
}

/** Transparent at rest, since its color would otherwise show along the row's rounded corners. */
function DeleteAction({ progress }: { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <Icon icon={Trash2} size={18} color="surface" />
      <Text variant="smallStrong" color="surface">
        Delete
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
