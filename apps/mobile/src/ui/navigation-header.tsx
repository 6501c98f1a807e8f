import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { navigateBack } from './navigate-back.ts';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, SPACING, type Tone } from './theme/tokens.ts';
import { useAndroidBackButton } from './use-android-back-button.ts';

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface NavigationHeaderProps {
  /** `back` for a pushed route, `close` for a modal. */
  variant?: keyof typeof DISMISS_BUTTONS;
  title?: string;
  /** Tone of the leading button; `surface` over an image. */
  tone?: Tone;
  trailing?: ReactNode;
  /** Handles the leading button and Android's back button. */
  onDismiss?: () => void;
}

export function NavigationHeader({
  variant = 'back',
  title,
  tone,
  trailing,
  onDismiss = navigateBack,
}: NavigationHeaderProps): ReactElement {
  useAndroidBackButton(onDismiss);
  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[variant]} tone={tone} onPress={() => onDismiss()} />
      {title !== undefined && (
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minWidth: MIN_TARGET_SIZE,
  },
});
