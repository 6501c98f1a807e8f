import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useClientState } from '../../hooks/use-client.ts';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { AddItemBar } from './add/add-item-bar.tsx';
import { EmptyList } from './list/empty-list.tsx';
import { GroceryList } from './list/grocery-list.tsx';
import { selectGroceryItems } from './use-grocery-items.ts';

export function GroceryScreen(): ReactElement {
  const hasItems = useClientState((state) => selectGroceryItems(state).length > 0);
  return (
    <TabScreen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
        {hasItems ? <GroceryList /> : <EmptyList />}
        <AddItemBar />
      </KeyboardAvoidingView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
