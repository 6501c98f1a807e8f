import {
  findBetterSubstitutions,
  findGroupConflicts,
} from '@weeknight/core/plan/group-conflicts.ts';
import { buildUpdateMutation } from '@weeknight/core/plan/plan-edits.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Button } from '../../ui/button.tsx';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { buildEntryHref } from '../plan/build-entry-href.ts';
import { ConflictLine } from '../plan/conflict-line.tsx';
import { getEntryAppearance } from '../plan/entry-appearance.ts';
import { EntryThumbnail } from '../plan/entry-thumbnail.tsx';
import { usePlanEditor } from '../plan/use-plan-editor.ts';
import { usePlan } from '../plan/use-plan.ts';

/** The upcoming entries that conflict with an eater. One button adapts all that can be. */
export function PlannedConflicts(): ReactElement | null {
  const plan = usePlan();
  const eaters = useEaters();
  const { applyEdit } = usePlanEditor();
  const rows = plan.groups
    .map((group) => ({ group, conflicts: findGroupConflicts(plan, group, eaters) }))
    .filter(({ conflicts }) => conflicts.length > 0);
  if (rows.length === 0) return null;

  const mutations = rows.flatMap(({ group }) => {
    const substitutions = findBetterSubstitutions(plan, group, eaters);
    return substitutions ? buildUpdateMutation(group, { substitutions }) : [];
  });
  const countText = formatCount(mutations.length, 'dinner');
  return (
    <View style={styles.section}>
      <ListGroup title="Planned dinners to check">
        {rows.map(({ group, conflicts }) => {
          const appearance = getEntryAppearance(plan, group);
          return (
            <ListRow
              key={group.id}
              title={appearance.title}
              badge={
                <View style={styles.conflicts}>
                  <ConflictLine conflicts={conflicts} />
                </View>
              }
              leading={<EntryThumbnail appearance={appearance} size={40} isRound />}
              onPress={() => router.push(buildEntryHref('entry', group))}
            />
          );
        })}
      </ListGroup>
      {mutations.length > 0 && (
        <Button
          variant="subtle"
          icon={ArrowRightLeft}
          label={`Adapt ${countText}`}
          onPress={() => applyEdit(() => mutations, `Adapted ${countText} and your list`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md }, conflicts: { width: '100%' } });
