import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafeAreaView } from 'react-native-screens/experimental';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { SPACING } from './theme/tokens.ts';
import { ToastOutlet } from './toast/toast-outlet.tsx';

/** Content that every tab shows directly above the tab bar. */
export const TabAccessory = createContext<ReactNode>(null);

interface TabScreenProps {
  /** False if `children` render a `ToastOutlet` above a footer of their own. */
  hasToastOutlet?: boolean;
  children: ReactNode;
}

/** The scaffold of a tab: an unpadded column between the status bar and the native tab bar. */
export function TabScreen({ hasToastOutlet = true, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SafeAreaView edges={{ bottom: true }} style={styles.content}>
        <View style={styles.content}>{children}</View>
        {hasToastOutlet && <ToastOutlet style={styles.toast} />}
        {use(TabAccessory)}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  toast: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
}));
