import { getEquipmentCount, type EquipmentCounts } from '@weeknight/core/recipes/equipment.ts';
import {
  STRATEGY_LABELS,
  STRATEGY_NAMES,
  type CatalogRecipe,
  type StrategyName,
  type StrategySummary,
} from '@weeknight/core/recipes/recipe.ts';
import { getTotalMinutes } from '@weeknight/core/recipes/total-minutes.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import { formatDuration } from '@weeknight/core/time/format-duration.ts';
import Droplets from 'lucide-react-native/icons/droplets';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Icon } from '../../ui/icon.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography.ts';
import { useTheme } from '../../ui/theme/use-theme.ts';
import type { RecipeSelection } from './use-recipe-selection.ts';

export type StrategyTone = 'accent' | 'success';
export const STRATEGY_TONES: Record<StrategyName, StrategyTone> = {
  quickest: 'accent',
  dishSaver: 'success',
};
const STRATEGY_ICONS = { quickest: Zap, dishSaver: Droplets };
const TIMING = { duration: 220 };

interface StrategySwitchProps {
  recipe: CatalogRecipe;
  selection: RecipeSelection;
  /** The equipment at the selected servings. */
  strategies: Record<StrategyName, { equipment: EquipmentCounts }>;
}

function describeEquipment({ pans, boards, bowls }: EquipmentCounts): string {
  const phrases = Object.entries({ pan: pans, board: boards, bowl: bowls })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun).replace(' ', '\u00a0'));
  return phrases.join(', ') || 'No pans or bowls';
}

export function StrategySwitch({
  recipe,
  selection,
  strategies,
}: StrategySwitchProps): ReactElement {
  const styles = useStyles();
  const value = selection.strategyName;
  const borderColor = useTheme().colors[STRATEGY_TONES[value]];
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(value === 'quickest' ? '0%' : '50%', TIMING),
    borderColor: withTiming(borderColor, TIMING),
  }));
  const { quickest, dishSaver } = recipe.strategies;
  const savesEquipment =
    getEquipmentCount(dishSaver.equipment) < getEquipmentCount(quickest.equipment);

  function selectStrategy(strategyName: StrategyName): void {
    playSelectionHaptic();
    selection.setStrategyName(strategyName);
  }

  function getSummary(name: StrategyName): StrategySummary {
    const totalMinutes = getTotalMinutes(recipe, name, selection.servings);
    return { equipment: strategies[name].equipment, totalMinutes };
  }

  if (!savesEquipment) return <SingleStrategy {...getSummary(value)} />;
  return (
    <View style={styles.section}>
      <View role="radiogroup" aria-label="Strategy" style={styles.track}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        {STRATEGY_NAMES.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-checked={name === value}
            style={styles.option}
            onPress={() => selectStrategy(name)}
          >
            <StrategyLabels name={name} strategy={getSummary(name)} />
          </Pressable>
        ))}
      </View>
      {value === 'dishSaver' && recipe.dishSaverNote !== undefined && (
        <Text variant="small" color="textSecondary">
          {recipe.dishSaverNote}
        </Text>
      )}
    </View>
  );
}

function SingleStrategy({ totalMinutes, equipment }: StrategySummary): ReactElement {
  const phrases = [totalMinutes && formatDuration(totalMinutes * 60), describeEquipment(equipment)];
  return (
    <View accessible style={useStyles().singleStrategy}>
      <Text variant="subheading">{phrases.filter(Boolean).join(' · ')}</Text>
      <Text variant="small" color="textSecondary">
        Dish Saver can save nothing here.
      </Text>
    </View>
  );
}

function StrategyLabels({
  name,
  strategy,
}: {
  name: StrategyName;
  strategy: StrategySummary;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.name}>
        <Icon icon={STRATEGY_ICONS[name]} size={16} color={STRATEGY_TONES[name]} />
        <Text
          variant="smallStrong"
          color={STRATEGY_TONES[name]}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.nameText}
        >
          {STRATEGY_LABELS[name]}
        </Text>
      </View>
      {strategy.totalMinutes !== null && (
        <Text variant="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {formatDuration(strategy.totalMinutes * 60)}
        </Text>
      )}
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {describeEquipment(strategy.equipment)}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  section: { gap: SPACING.sm },
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.fill },
  singleStrategy: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    borderWidth: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  option: {
    width: '50%',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flexShrink: 1 },
}));
