import type { Aisle } from '@weeknight/core/foods/aisles.ts';
import { describeLaterItems } from '@weeknight/core/grocery/describe-later-items.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../hooks/use-today.ts';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { getAisleIcon } from '../aisles/aisle-icons.ts';
import { useGroceryListValue } from '../use-grocery-list.ts';

export function AisleHeading({ aisle }: { aisle: Aisle }): ReactElement {
  const styles = useStyles();
  return (
    <SectionHeader title={aisle} size="small" icon={getAisleIcon(aisle)} style={styles.aisle} />
  );
}

interface LaterHeadingProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function LaterHeading({ isExpanded, onChange }: LaterHeadingProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const subtitle = useGroceryListValue((list) => describeLaterItems(list, today));
  return (
    <View style={styles.laterCell}>
      <View style={styles.laterCard}>
        <ListRow
          title="Later"
          subtitle={subtitle}
          leading={<Icon icon={CalendarClock} size={22} color="textSecondary" />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
          aria-expanded={isExpanded}
          onPress={() => onChange(!isExpanded)}
        />
      </View>
    </View>
  );
}

export function StockHeading(): ReactElement {
  const styles = useStyles();
  return (
    <SectionHeader
      title="At home"
      subtitle="Your dinners use these, and you should have them."
      style={styles.stock}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  aisle: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  laterCell: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  laterCard: { borderRadius: RADII.card, backgroundColor: colors.fill },
  stock: { paddingTop: SPACING.xl, paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs },
}));
