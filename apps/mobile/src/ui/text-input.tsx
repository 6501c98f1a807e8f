import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { getMaxFontScale, TEXT_VARIANTS } from './theme/typography.ts';
import { useTheme } from './theme/use-theme.ts';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** An input with the theme's font and colors and no frame. Forms use `TextField`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[{ fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...props}
    />
  );
}
