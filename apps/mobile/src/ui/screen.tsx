import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedContent } from './font-scale.tsx';
import { ScreenAccessory } from './screen-accessory.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { SPACING } from './theme/tokens.ts';
import { ToastOutlet } from './toast/toast-outlet.tsx';

/** Space kept below the caret for the rest of the focused field and its error. */
const FIELD_CLEARANCE = 64;

interface ScreenProps {
  /** Pinned above the content, usually a `NavigationHeader`. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard, usually the main button. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding, as a virtualized list needs. */
  isScrollable?: boolean;
  /** When false, content starts behind the status bar. */
  hasTopInset?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scaffold of a stack or modal route. Tabs use `TabScreen` and sheets use `Sheet`. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTopInset = true,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(insets.bottom, SPACING.md);

  return (
    <View style={[styles.screen, hasTopInset && { paddingTop: insets.top }]}>
      <PinnedContent>{header}</PinnedContent>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      <ScreenAccessory style={[styles.accessory, !footer && { paddingBottom: bottomInset }]} />
      <KeyboardStickyView offset={{ opened: bottomInset - SPACING.md }} style={styles.footer}>
        <ToastOutlet style={[styles.accessory, !footer && { paddingBottom: bottomInset }]} />
        {footer && (
          <View
            style={[styles.footerContent, { marginBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <PinnedContent>{footer}</PinnedContent>
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: SPACING.screen, paddingHorizontal: SPACING.screen },
  fixedContent: { flex: 1 },
  accessory: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  footer: { backgroundColor: colors.background },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
}));
