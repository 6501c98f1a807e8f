import type { FormattedIngredient } from '@weeknight/core/ingredients/format-ingredient.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bindNumbersToUnits } from '../../../ui/bind-numbers-to-units.ts';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';

/** In order of decreasing height. */
export type AmountsLayout = 'largeTiles' | 'tiles' | 'chips' | 'denseChips' | 'inline';

interface StepAmountsProps {
  amounts: FormattedIngredient[];
  layout: AmountsLayout;
}

export function describeAmount({ amountText, name }: FormattedIngredient): string {
  return `${amountText} ${name}`.trim();
}

function AmountTile({
  amount,
  isLarge,
}: {
  amount: FormattedIngredient;
  isLarge: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, isLarge && styles.largeTile]}>
      {amount.amountText !== '' && (
        <Text
          variant="bodyStrong"
          color="accent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={isLarge ? styles.largeQuantity : styles.quantity}
        >
          {amount.amountText}
        </Text>
      )}
      <Text variant="button" style={isLarge && styles.largeName}>
        {amount.name}
      </Text>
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
        layout === 'largeTiles' || layout === 'tiles' ? (
          <AmountTile key={index} amount={amount} isLarge={layout === 'largeTiles'} />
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
  largeTile: { paddingVertical: SPACING.screen },
  quantity: { fontSize: 26, lineHeight: 32 },
  largeQuantity: { fontSize: 34, lineHeight: 42 },
  largeName: { fontSize: 21, lineHeight: 26 },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  denseChip: { paddingHorizontal: 10, paddingVertical: 3 },
}));
