import { suggestItems } from '@weeknight/core/grocery/suggest-items.ts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { PinnedContent } from '../../../ui/font-scale.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { TextInput } from '../../../ui/text-input.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { ToastOutlet } from '../../../ui/toast/toast-outlet.tsx';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window.ts';
import { RejectedInputBanner } from './rejected-input-banner.tsx';
import { SuggestionChips } from './suggestion-chips.tsx';
import { useAddItemForm } from './use-add-item-form.ts';
import { usePastItems } from './use-past-items.ts';

const PRELOAD_DELAY_MS = 1000;

/** The first suggestion builds an index, which would otherwise delay a keystroke. */
function useSuggestionPreload(): void {
  useEffect(() => {
    const timeoutId = setTimeout(() => suggestItems('500 g rice', []), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}

/** `status` is shown above the field while it is empty. */
export function AddItemBar({ status }: { status: ReactNode }): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { text, error, changeText, submitText, restoreText } = useAddItemForm();
  const { fontScale } = useWindowDimensions();
  const hasShortPlaceholder = useIsNarrowWindow() || fontScale > 1;
  useSuggestionPreload();

  return (
    <View style={styles.bar}>
      <ToastOutlet />
      <PinnedContent>
        {text === '' && status}
        {text === '' && <RejectedInputBanner onRestore={restoreText} />}
        {error !== undefined && <Banner tone="danger" message={error} />}
        {text !== '' && error === undefined && (
          <SuggestionChips text={text} onSelect={submitText} />
        )}
      </PinnedContent>
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          aria-label="Add an item"
          placeholder={hasShortPlaceholder ? 'Add an item' : 'Add an item, like “2 lemons”'}
          // A single-line input would replace pasted line breaks with spaces.
          multiline
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          numberOfLines={1}
          submitBehavior="submit"
          enterKeyHint="done"
          autoCapitalize="none"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => (text === '' ? inputRef.current?.blur() : submitText(text))}
          style={styles.input}
        />
        {text === '' && <PastItemsButton />}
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

function PastItemsButton(): ReactNode {
  if (usePastItems().length === 0) return null;
  return (
    <IconButton
      icon={RotateCcwClock}
      label="Buy again"
      tone="plain"
      onPress={() => router.push('/grocery-history')}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  /** The shadow fades out the rows that scroll behind the bar. */
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
    boxShadow: `0 -8px 10px ${colors.background}`,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingLeft: 18,
    paddingTop: 14,
    paddingBottom: 14,
  },
}));
