import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';

/** A shorter swipe is canceled on release. */
const ACTION_DISTANCE = 96;

interface SwipeActionsProps {
  /** Called after a swipe to the left. */
  onDelete: () => void;
  /** Called after a swipe to the right. Without it, the row does not move that way. */
  onMarkInStock?: () => void;
}

export function SwipeActions({
  onDelete,
  onMarkInStock,
  children,
}: PropsWithChildren<SwipeActionsProps>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function completeSwipe(direction: SwipeDirection): void {
    if (direction === SwipeDirection.LEFT) onDelete();
    else onMarkInStock?.();
    // The list recycles this view for another item.
    swipeableRef.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={ACTION_DISTANCE}
      rightThreshold={ACTION_DISTANCE}
      onSwipeableWillOpen={completeSwipe}
      childrenContainerStyle={styles.content}
      renderLeftActions={
        onMarkInStock &&
        ((progress) => (
          <ActionLabel label="I have this" icon={House} progress={progress} style={styles.stock} />
        ))
      }
      renderRightActions={(progress) => (
        <ActionLabel label="Delete" icon={Trash2} progress={progress} style={styles.delete} />
      )}
    >
      {children}
    </Swipeable>
  );
}

interface ActionLabelProps {
  label: string;
  icon: LucideIcon;
  progress: SharedValue<number>;
  style: ViewStyle;
}

/** Transparent at rest, since its color would otherwise show along the row's rounded corners. */
const ActionLabel = memo(function ActionLabel({
  label,
  icon,
  progress,
  style,
}: ActionLabelProps): ReactElement {
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, style, visibilityStyle]}>
      <Icon icon={icon} size={18} color="surface" />
      <Text variant="smallStrong" color="surface" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Text>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  stock: { backgroundColor: colors.success },
  delete: { justifyContent: 'flex-end', backgroundColor: colors.danger },
}));
