import { listUndatedGroups } from '@weeknight/core/plan/plan-queries.ts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { UNDATED_LABEL } from '../plan/format-plan-date.ts';
import type { Plan } from '../plan/use-plan.ts';
import { EntryRow } from './entry-row.tsx';

/** The recipes that were added to the grocery list without a date. */
export function UndatedEntries({ plan }: { plan: Plan }): ReactElement | null {
  const isShort = useIsShortWindow();
  const groups = listUndatedGroups(plan.groups, plan.today);
  if (groups.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        size={isShort ? 'small' : 'large'}
        title={UNDATED_LABEL}
        subtitle="These stay on your list for a week."
      />
      <ListGroup>
        {groups.map((group) => (
          <EntryRow
            key={group.id}
            plan={plan}
            group={group}
            action={
              <IconButton
                icon={CalendarPlus}
                label={`Pick a night for ${getEntryAppearance(plan, group).title}`}
                tone="accent"
                size={36}
                onPress={() => router.push(buildEntryHref('move', group))}
              />
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
