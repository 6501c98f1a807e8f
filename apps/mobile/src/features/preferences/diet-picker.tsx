import { DIETS, getDietLabel, type Diet } from '@weeknight/core/diets/diets.ts';
import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import Check from 'lucide-react-native/icons/check';
import Fish from 'lucide-react-native/icons/fish';
import Ham from 'lucide-react-native/icons/ham';
import MilkOff from 'lucide-react-native/icons/milk-off';
import Sprout from 'lucide-react-native/icons/sprout';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { toggleItem } from '../../ui/toggle-item.ts';

const DIET_ICONS: Record<Diet, LucideIcon> = {
  vegetarian: Carrot,
  vegan: Sprout,
  pescatarian: Fish,
  'gluten-free': WheatOff,
  'dairy-free': MilkOff,
  'no-pork': Ham,
};

/** The width of the longest label at the default text size, and of the padding around it. */
const LABEL_WIDTH = 76;
const CELL_PADDING = 19;

interface DietPickerProps {
  value: Diet[];
  onChange: (diets: Diet[]) => void;
}

export function DietPicker({ value, onChange }: DietPickerProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const flexBasis = hasLargeText ? '100%' : LABEL_WIDTH * fontScale + CELL_PADDING;
  // `value` may contain a diet that only a newer server knows.
  const options = [...new Set([...DIETS, ...value])];

  function toggleDiet(diet: Diet): void {
    playSelectionHaptic();
    onChange(toggleItem(value, diet));
  }

  return (
    <View style={styles.grid}>
      {options.map((diet) => {
        const isSelected = value.includes(diet);
        return (
          <View key={diet} style={[styles.cell, { flexBasis }]}>
            <Pressable
              role="checkbox"
              aria-checked={isSelected}
              style={[styles.tile, hasLargeText && styles.row, isSelected && styles.selected]}
              onPress={() => toggleDiet(diet)}
            >
              <IconCircle
                icon={isSelected ? Check : DIET_ICONS[diet]}
                tone={isSelected ? 'primary' : 'success'}
                size={40}
              />
              <Text variant="smallStrong" color={isSelected ? 'accent' : 'textPrimary'}>
                {getDietLabel(diet)}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Three columns, or fewer when large text widens the cells.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: SPACING.xs },
  tile: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
