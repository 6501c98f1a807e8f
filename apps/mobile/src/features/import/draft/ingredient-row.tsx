import { applyDeclarations } from '@weeknight/core/diets/apply-declarations.ts';
import { deriveDietaryProfile } from '@weeknight/core/diets/derive-dietary-profile.ts';
import { getAllergenLabel, getDietLabel } from '@weeknight/core/diets/diets.ts';
import {
  type DietaryConflict,
  findDietaryConflicts,
} from '@weeknight/core/diets/find-dietary-conflicts.ts';
import { parseIngredientList, readGroupName } from '@weeknight/core/import/ingredient-groups.ts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../../hooks/use-client.ts';
import { useEaters } from '../../../hooks/use-eaters.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

function describeConflict(conflict: DietaryConflict): string {
  switch (conflict.kind) {
    case 'allergen':
      return `${getAllergenLabel(conflict.allergen)} · ${conflict.eaterName}`;
    case 'diet': {
      const label =
        conflict.diet === 'no-pork' ? 'Pork' : `Not ${getDietLabel(conflict.diet).toLowerCase()}`;
      return `${label} · ${conflict.eaterName}`;
    }
    case 'unknown':
      return 'Unknown food: check it';
  }
}

/** An ingredient line, flagged for each eater who avoids it. */
export const IngredientRow = memo(function IngredientRow({ line }: { line: string }): ReactElement {
  const eaters = useEaters();
  const declarations = useClientState((state) => state.sharedRows.foodDeclarations);
  if (line.trim() === '') return <Text color="textSecondary">Empty ingredient</Text>;

  const groupName = readGroupName(line);
  if (groupName !== null) return <Text variant="subheading">{groupName}</Text>;

  const ingredients = parseIngredientList([line]);
  const [first] = ingredients;
  const amountLength = first?.quantity ? Math.max(line.indexOf(first.name), 0) : 0;
  const conflicts = findDietaryConflicts(
    applyDeclarations({ dietaryProfile: deriveDietaryProfile(ingredients) }, declarations),
    eaters,
  );
  const kindsByLabel = new Map(
    conflicts.map((conflict) => [describeConflict(conflict), conflict.kind]),
  );
  return (
    <View style={styles.row}>
      <Text style={styles.line}>
        <Text variant="bodyStrong">{line.slice(0, amountLength)}</Text>
        {line.slice(amountLength)}
      </Text>
      {[...kindsByLabel].map(([label, kind]) => (
        <Badge
          key={label}
          label={label}
          icon={ShieldAlert}
          tone={kind === 'allergen' ? 'danger' : 'highlight'}
          style={styles.badge}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  line: { flexGrow: 1, maxWidth: '100%' },
  badge: { maxWidth: '100%' },
});
