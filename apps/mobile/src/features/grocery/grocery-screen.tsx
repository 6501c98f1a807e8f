import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { AddItemBar } from './add/add-item-bar.tsx';
import { EmptyList } from './list/empty-list.tsx';
import { ListStatus } from './list/list-status.tsx';
import { SectionedList } from './list/sectioned-list.tsx';
import { useGroceryList } from './use-grocery-list.ts';

export function GroceryScreen(): ReactElement {
  // `automaticOffset` measures on layout, when a native tab may not be in the window yet.
  const topOffset = useSafeAreaInsets().top;
  return (
    <TabScreen hasToastOutlet={false}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.column}
      >
        <ListContent />
        <AddItemBar status={<ListStatus />} />
      </KeyboardAvoidingView>
    </TabScreen>
  );
}

function ListContent(): ReactElement {
  const list = useGroceryList();
  const rowCount = list.items.length + list.laterItems.length + list.stockItems.length;
  return rowCount > 0 ? <SectionedList list={list} /> : <EmptyList />;
}

const styles = StyleSheet.create({ column: { flex: 1 } });
