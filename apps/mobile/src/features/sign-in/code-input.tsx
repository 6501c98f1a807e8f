import { SIGN_IN_CODE_LENGTH } from '@weeknight/core/account/account-schemas.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';
import { createThemedStyles } from '../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { FONTS } from '../../ui/theme/typography.ts';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One cell per digit, under a transparent input that receives typing, paste and autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        selectionHandleColor="transparent"
        style={styles.input}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  digit: { fontFamily: FONTS.semiBold },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));
