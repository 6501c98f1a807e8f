import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/tokens.ts';
import { useTheme } from './theme/use-theme.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text around it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
});
