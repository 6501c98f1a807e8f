import { describeConflictsBriefly } from '@weeknight/core/eaters/describe-conflicts.ts';
import {
  type EaterConflict,
  findListedConflicts,
} from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getConflictTone } from './conflict-banner.tsx';

/** A short warning for a row, with each eater and ingredient of `conflicts`. */
export function ConflictLine({ conflicts }: { conflicts: EaterConflict[] }): ReactElement | null {
  if (conflicts.length === 0) return null;
  const color = getConflictTone(conflicts);
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={ShieldAlert} size={14} color={color} />
      </View>
      <Text variant="captionStrong" color={color} style={styles.text}>
        {describeConflictsBriefly(conflicts)}
      </Text>
    </View>
  );
}

/** The `ConflictLine` of `recipe` as it is given. */
export function ConflictNote({ recipe }: { recipe: CatalogRecipe }): ReactElement {
  return <ConflictLine conflicts={findListedConflicts(recipe, useEaters())} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
