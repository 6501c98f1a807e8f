import { use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { PinnedContent } from '../font-scale.tsx';
import { InlineAction } from '../inline-action.tsx';
import { Text } from '../text.tsx';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import { RADII, SPACING } from '../theme/tokens.ts';
import { ToastContext, useShowToast } from './toast-provider.tsx';

export interface ToastViewProps {
  /** The padding around the toast, if there is one. */
  style?: StyleProp<ViewStyle>;
}

export function ToastView({ style }: ToastViewProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const toast = use(ToastContext);
  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <Animated.View key={message} entering={FadeIn.duration(180)} style={style}>
      <View role="status" style={styles.toast}>
        <PinnedContent>
          <Text variant="smallStrong" color="background" style={styles.message}>
            {message}
          </Text>
          {action && <InlineAction label={action.label} color="background" onPress={runAction} />}
        </PinnedContent>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.textPrimary,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
