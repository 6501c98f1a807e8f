import type { ListName } from '@weeknight/core/import/recipe-content.ts';
import type { DraftUpdate } from '@weeknight/core/import/recipe-draft.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Chip, ChipGroup } from '../../../ui/chip.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';
import type { LineEditor } from './use-line-editor.ts';

const TARGETS = [
  { fieldName: 'ingredients', label: 'Ingredient' },
  { fieldName: 'steps', label: 'Step' },
  { fieldName: 'notes', label: 'Note' },
] as const;

interface OmittedTextProps {
  lines: string[];
  editor: LineEditor;
  onUpdate: (update: DraftUpdate) => void;
}

/** Lists the source's text that is in no field, and moves any line of it into the recipe. */
export function OmittedText({ lines, editor, onUpdate }: OmittedTextProps): ReactElement | null {
  const styles = useStyles();
  const showToast = useShowToast();
  const [isExpanded, setIsExpanded] = useState(false);
  if (lines.length === 0) return null;

  function restoreLine(text: string, fieldName: ListName | 'notes'): void {
    if (fieldName !== 'notes') editor.insertLine(editor.createLine(text), fieldName);
    onUpdate((draft) => ({
      ...draft,
      notes: fieldName === 'notes' ? `${draft.notes}\n${text}`.trim() : draft.notes,
      omittedLines: draft.omittedLines?.filter((line) => line !== text),
    }));
    showToast({ message: `Added to the ${fieldName}` });
  }

  return (
    <Card isPadded={false}>
      <ListRow
        icon={Scissors}
        title="Text we left out"
        subtitle={`${formatCount(lines.length, 'line')} from the original`}
        aria-expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        lines.map((text) => (
          <View key={text} style={styles.line}>
            <Text selectable>{text}</Text>
            <ChipGroup>
              {TARGETS.map(({ fieldName, label }) => (
                <Chip
                  key={fieldName}
                  icon={Plus}
                  label={label}
                  aria-label={`Add to ${fieldName}: ${text}`}
                  onPress={() => restoreLine(text, fieldName)}
                />
              ))}
            </ChipGroup>
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
