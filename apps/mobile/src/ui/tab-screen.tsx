import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafeAreaView } from 'react-native-screens/experimental';
import { createThemedStyles } from './theme/create-themed-styles.ts';

/** Content that every tab shows directly above the tab bar. */
export const TabAccessory = createContext<ReactNode>(null);

/** The scaffold of a tab: an unpadded column between the status bar and the native tab bar. */
export function TabScreen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SafeAreaView edges={{ bottom: true }} style={styles.content}>
        <View style={styles.content}>{children}</View>
        {use(TabAccessory)}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
