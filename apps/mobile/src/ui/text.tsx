import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useMaxFontScale } from './font-scale.tsx';
import type { ColorName } from './theme/tokens.ts';
import { TEXT_VARIANTS, type TextVariant } from './theme/typography.ts';
import { useTheme } from './theme/use-theme.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not shift its neighbors. */
  hasTabularDigits?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  hasTabularDigits = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const maxFontScale = useMaxFontScale(variantStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        hasTabularDigits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
