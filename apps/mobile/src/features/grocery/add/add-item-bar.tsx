import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { TextInput } from '../../../ui/text-input.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { SuggestionChips } from './suggestion-chips.tsx';
import { useAddItemForm } from './use-add-item-form.ts';

export function AddItemBar(): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { text, error, confirmation, changeText, submitText, clearConfirmation } = useAddItemForm();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(confirmation ?? null);

  return (
    <View style={styles.bar}>
      {error !== undefined && (
        <Banner isPinned tone="danger" message={error} style={styles.message} />
      )}
      {confirmation !== undefined && (
        <Banner
          isPinned
          tone="success"
          icon={Check}
          message={confirmation}
          style={styles.message}
        />
      )}
      {text !== '' && error === undefined && <SuggestionChips text={text} onSelect={submitText} />}
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          aria-label="Add an item"
          placeholder={fontScale > 1 ? 'Add an item' : 'Add an item, like “2 lemons”'}
          // A single-line input would replace pasted line breaks with spaces.
          multiline
          numberOfLines={1}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="none"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => (text === '' ? inputRef.current?.blur() : submitText(text))}
          onBlur={clearConfirmation}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label="Add item"
          tone="primary"
          size={38}
          onPress={() => (text === '' ? inputRef.current?.focus() : submitText(text))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  /** The shadow fades out the rows that scroll behind the bar. */
  bar: {
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
    boxShadow: `0 -8px 10px ${colors.background}`,
  },
  message: { marginHorizontal: SPACING.screen, marginBottom: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 120,
    paddingLeft: 18,
    paddingTop: 14,
    paddingBottom: 14,
  },
}));
