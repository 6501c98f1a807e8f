import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';
import { createThemedStyles } from './theme/create-themed-styles.ts';
import { RADII, SPACING } from './theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from './theme/typography.ts';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: 46, padding: SPACING.sm },
}));
