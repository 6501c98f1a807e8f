import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClientState } from '../../hooks/use-client.ts';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { AddItemBar } from './add/add-item-bar.tsx';
import { EmptyList } from './list/empty-list.tsx';
import { GroceryList } from './list/grocery-list.tsx';
import { selectGroceryItems } from './use-grocery-items.ts';

export function GroceryScreen(): ReactElement {
  const hasItems = useClientState((state) => selectGroceryItems(state).length > 0);
  // `automaticOffset` measures on layout, when a native tab may not be in the window yet.
  const topOffset = useSafeAreaInsets().top;
  return (
    <TabScreen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.column}
      >
        {hasItems ? <GroceryList /> : <EmptyList />}
        <AddItemBar />
      </KeyboardAvoidingView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
