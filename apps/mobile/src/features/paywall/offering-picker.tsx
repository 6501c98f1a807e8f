import { BILLING_PERIODS, type BillingPeriod } from '@weeknight/core/billing/subscription.ts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Offering } from '../../services/billing-client.ts';
import { Badge } from '../../ui/badge.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Pressable } from '../../ui/pressable.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { PERIOD_LABELS } from '../subscription/describe-subscription.ts';
import { formatRecurringPrice, getAnnualSavingsPercent } from './describe-offering.ts';

const OPTION_HEIGHT = 56;
/** The window width that fits a name, its badge and its price on one line at the default text size. */
const MIN_INLINE_WIDTH = 360;

interface OfferingPickerProps {
  offerings: Offering[];
  value: BillingPeriod;
  onChange: (period: BillingPeriod) => void;
}

export function OfferingPicker({ offerings, value, onChange }: OfferingPickerProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width >= MIN_INLINE_WIDTH * fontScale;
  const savingsPercent = getAnnualSavingsPercent(offerings);

  function selectPeriod(period: BillingPeriod): void {
    playSelectionHaptic();
    onChange(period);
  }

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offerings.map((offering) => {
        const { period } = offering;
        const isSelected = period === value;
        return (
          <Pressable
            key={period}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => selectPeriod(period)}
          >
            <View style={[styles.radio, isSelected && styles.selectedRadio]} />
            <View style={[styles.labels, isInline && styles.inlineLabels]}>
              <View style={styles.name}>
                <Text variant="bodyStrong">{PERIOD_LABELS[period]}</Text>
                {period === 'annual' && savingsPercent > 0 && (
                  <Badge label={`Save ${savingsPercent}%`} tone="success" />
                )}
              </View>
              <Text variant="bodyStrong">{formatRecurringPrice(offering)}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

export function OfferingPickerSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
      {BILLING_PERIODS.map((period) => (
        <Skeleton key={period} height={OPTION_HEIGHT} borderRadius={RADII.field} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.field,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.surface },
  radio: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: RADII.pill,
  },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
  labels: { flex: 1 },
  inlineLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
}));
