import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './list-row.tsx';
import { THEMES } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  warning?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native `Switch` ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={THEMES.light.colors.surface}
        />
      }
    />
  );
}
