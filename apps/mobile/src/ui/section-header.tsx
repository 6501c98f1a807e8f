import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Wraps below the title when both do not fit on one line. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  size = 'large',
  icon,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.leading}>
        {icon && <Icon icon={icon} size={18} color="success" />}
        <View style={styles.labels}>
          <Text role="heading" variant={size === 'large' ? 'heading' : 'subheading'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  leading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  labels: { flexShrink: 1 },
});
