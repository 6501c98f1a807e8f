import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';
import { getMaxFontScale, TEXT_VARIANTS } from './theme/typography.ts';
import { useTheme } from './theme/use-theme.ts';

/** Android draws `selectionColor` as given behind the selected text; iOS adds its own transparency. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '4D' : 'FF';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** An input with the theme's font and colors and no frame. Forms use `TextField`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.accent + SELECTION_ALPHA_HEX}
      selectionHandleColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[{ fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...props}
    />
  );
}
