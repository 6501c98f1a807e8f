import type { FormattedIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';

/** In order of decreasing height. */
export type AmountsLayout = 'tiles' | 'chips' | 'denseChips' | 'inline';

interface StepAmountsProps {
  amounts: FormattedIngredient[];
  layout: AmountsLayout;
}

export function describeAmount({ amountText, name }: FormattedIngredient): string {
  return `${amountText} ${name}`.trim();
}

/** Puts a no-break space after each number, so that no line breaks inside "1 cm". */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/([\d¼-¾⅐-⅞]) /g, '$1\u00A0');
}

function AmountTile({ amount }: { amount: FormattedIngredient }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      {amount.amountText !== '' && (
        <Text variant="bodyStrong" color="accent" style={styles.quantity}>
          {amount.amountText}
        </Text>
      )}
      <Text variant="button">{amount.name}</Text>
    </View>
  );
}

export function StepAmounts({ amounts, layout }: StepAmountsProps): ReactElement {
  const styles = useStyles();
  const inlineText = bindNumbersToUnits(amounts.map(describeAmount).join(' · '));
  if (layout === 'inline') return <Text variant="smallStrong">{inlineText}</Text>;
  return (
    <View style={styles.amounts}>
      {amounts.map((amount, index) =>
        layout === 'tiles' ? (
          <AmountTile key={index} amount={amount} />
        ) : (
          <View key={index} style={[styles.chip, layout === 'denseChips' && styles.denseChip]}>
            <Text variant="bodyStrong">{describeAmount(amount)}</Text>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  quantity: { fontSize: 26, lineHeight: 32 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  denseChip: { paddingHorizontal: 10, paddingVertical: 3 },
}));
