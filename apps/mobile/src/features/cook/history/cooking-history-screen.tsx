import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../../hooks/use-today.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { LargeTitle } from '../../../ui/large-title.tsx';
import { ListCell } from '../../../ui/list-cell.tsx';
import { NavigationHeader } from '../../../ui/navigation-header.tsx';
import { Scene } from '../../../ui/scene.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { CookingRecordRow } from './cooking-record-row.tsx';
import { HistoryHeader } from './history-header.tsx';
import { useCookingHistory } from './use-cooking-history.ts';

export function CookingHistoryScreen(): ReactElement {
  const records = useCookingHistory();
  const today = useToday();
  const insets = useSafeAreaInsets();

  if (records.length === 0) {
    return (
      <Screen header={<NavigationHeader />}>
        <LargeTitle title="Cooking history" />
        <EmptyState
          illustration={<Scene name="cleanPan" />}
          title="Nothing cooked yet"
          message="Every dinner that you mark cooked shows up here, ready to make again."
        >
          <Button label="Find a dinner" onPress={() => router.dismissTo('/browse')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={<NavigationHeader />} isScrollable={false}>
      <FlashList
        data={records}
        keyExtractor={(record) => record.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <CookingRecordRow record={item} today={today} />}
        ListHeaderComponent={<HistoryHeader records={records} today={today} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.screen,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </Screen>
  );
}
