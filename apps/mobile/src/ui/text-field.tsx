import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from './field-error.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII, SPACING } from './theme/tokens.ts';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string | null;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <Text variant="small" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
}));
