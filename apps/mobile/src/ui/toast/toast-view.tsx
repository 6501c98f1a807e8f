import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { InlineAction, type Action } from '../inline-action.tsx';
import { Text } from '../text.tsx';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import { RADII, SPACING } from '../theme/tokens.ts';
import { useAnnouncement } from '../use-announcement.ts';

const TAB_BAR_HEIGHT = Platform.OS === 'android' ? 80 : 50;
const FOOTER_HEIGHT = 80;

export interface Toast {
  message: string;
  action?: Action;
}

interface ToastViewProps {
  toast: Toast;
  hasTabBar: boolean;
  onDismiss: () => void;
}

/** Floats above the tab bar or keyboard, and above the footer that a screen may pin there. */
export function ToastView({
  toast: { message, action },
  hasTabBar,
  onDismiss,
}: ToastViewProps): ReactElement {
  const styles = useStyles();
  const tabBarOffset = useSafeAreaInsets().bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0);
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <WindowOverlay>
      <KeyboardStickyView
        offset={{ opened: tabBarOffset }}
        style={[styles.frame, { bottom: tabBarOffset + FOOTER_HEIGHT }]}
      >
        <Animated.View entering={FadeInDown.duration(180)}>
          <View role="status" style={styles.toast}>
            <Text variant="smallStrong" color="background" style={styles.message}>
              {message}
            </Text>
            {action && <InlineAction label={action.label} color="background" onPress={runAction} />}
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </WindowOverlay>
  );
}

/** iOS presents modals and sheets above the root view; Android keeps them inside it. */
function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { position: 'absolute', left: SPACING.screen, right: SPACING.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
