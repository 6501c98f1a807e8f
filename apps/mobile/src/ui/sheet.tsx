import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedContent } from './font-scale.tsx';
import { IconButton } from './icon-button.tsx';
import { navigateBack } from './navigate-back.ts';
import { ScreenAccessory } from './screen-accessory.tsx';
import { SectionHeader } from './section-header.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { SPACING } from './theme/tokens.ts';
import { ToastOutlet } from './toast/toast-outlet.tsx';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Pinned below the content, usually the main button. */
  footer?: ReactNode;
  /** When false, the sheet is full height and `children` fill it, as a virtualized list needs. */
  isScrollable?: boolean;
  onDismiss?: () => void;
  children: ReactNode;
}

/** The scaffold of a route in `(sheets)`. It is as tall as its content and scrolls beyond that. */
export function Sheet({
  title,
  subtitle,
  footer,
  isScrollable = true,
  onDismiss = navigateBack,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight =
    useWindowDimensions().height -
    insets.top -
    Math.max(keyboardHeight, insets.bottom) -
    SPACING.md;
  // iOS adds the bottom inset to a sheet's detent by itself.
  const paddingBottom = Platform.OS === 'ios' ? SPACING.sm : Math.max(insets.bottom, SPACING.md);

  return (
    <View
      testID="sheet"
      collapsable={false}
      style={[styles.sheet, { maxHeight, paddingBottom }, !isScrollable && { height: maxHeight }]}
    >
      <View style={styles.header}>
        <PinnedContent>
          <SectionHeader title={title} subtitle={subtitle} style={styles.fill} />
        </PinnedContent>
        <IconButton icon={X} label="Close" size={36} onPress={() => onDismiss()} />
      </View>
      {isScrollable ? (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <ScreenAccessory style={styles.footer} />
      <ToastOutlet style={styles.footer} />
      {footer && (
        <View style={styles.footer}>
          <PinnedContent>{footer}</PinnedContent>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.screen,
    paddingBottom: SPACING.sm,
  },
  fill: { flex: 1 },
  scrollContent: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
}));
