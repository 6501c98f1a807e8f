import type { ListName, RecipeLine } from '@weeknight/core/import/recipe-content.ts';
import { splitTypedLines } from '@weeknight/core/import/text/split-typed-lines.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { useShowToast } from '../../../ui/toast/toast-provider.tsx';
import { RowEditor } from './row-editor.tsx';
import type { LineEditor } from './use-line-editor.ts';

/** A line that changes lists goes to the end that is nearest on the screen. */
const LISTS = {
  ingredients: { itemName: 'ingredient', otherListName: 'steps', otherListIndex: 0 },
  steps: { itemName: 'step', otherListName: 'ingredients', otherListIndex: Infinity },
} as const;

export interface ListProps {
  lines: RecipeLine[];
  editor: LineEditor;
  errorMessage: string | undefined;
}

interface EditableListProps extends ListProps {
  listName: ListName;
  header: ReactNode;
  renderLine: (line: RecipeLine, index: number) => ReactNode;
  renderFields: (line: RecipeLine, changeText: (text: string) => void) => ReactNode;
  /** Returns the texts that replace a line when the user presses Done. */
  splitLine?: (line: RecipeLine) => string[];
}

/** Shows lines as text. Tapping one opens it for editing, moving and removing. */
export function EditableList({
  listName,
  header,
  lines,
  editor,
  errorMessage,
  renderLine,
  renderFields,
  splitLine = (line) => [line.text],
}: EditableListProps): ReactElement {
  const styles = useStyles();
  const showToast = useShowToast();
  const { itemName, otherListName, otherListIndex } = LISTS[listName];

  /** The first of `texts` keeps the line's id. Returns the resulting lines. */
  function replaceText(line: RecipeLine, texts: string[]): RecipeLine[] {
    const replacements = texts.map((text, index) =>
      index === 0 ? { ...line, text } : editor.createLine(text),
    );
    editor.replaceLine(line.id, replacements);
    return replacements;
  }

  /** Return starts the next line, and a pasted list becomes one line for each of its own. */
  function changeText(line: RecipeLine, text: string): void {
    editor.openLine(replaceText(line, splitTypedLines(text)).at(-1)?.id ?? null);
  }

  function closeLine(line: RecipeLine): void {
    replaceText(line, line.text.trim() === '' ? [] : splitLine(line));
    editor.openLine(null);
  }

  function addLine(): void {
    const line = editor.createLine('');
    editor.insertLine(line, listName);
    editor.openLine(line.id);
  }

  function removeLine(line: RecipeLine, index: number): void {
    editor.replaceLine(line.id, []);
    editor.openLine(null);
    showToast({
      message: `Removed the ${itemName}`,
      action: { label: 'Undo', onPress: () => editor.insertLine(line, listName, index) },
    });
  }

  function renderEditor(line: RecipeLine, index: number): ReactElement {
    const moveLine = (offset: number) => () => editor.insertLine(line, listName, index + offset);
    return (
      // The constant key keeps the input mounted, and the keyboard open, while the row moves.
      <RowEditor
        key="editor"
        itemName={itemName}
        otherListName={otherListName}
        onMoveUp={index > 0 ? moveLine(-1) : undefined}
        onMoveDown={index < lines.length - 1 ? moveLine(1) : undefined}
        onMoveToOtherList={() =>
          editor.insertLine({ id: line.id, text: line.text }, otherListName, otherListIndex)
        }
        onRemove={() => removeLine(line, index)}
        onDone={() => closeLine(line)}
      >
        {renderFields(line, (text) => changeText(line, text))}
      </RowEditor>
    );
  }

  return (
    <View style={styles.section}>
      {header}
      <Card isPadded={false}>
        {lines.map((line, index) =>
          line.id === editor.openLineId ? (
            renderEditor(line, index)
          ) : (
            <Pressable
              key={line.id}
              accessibilityHint={`Edits the ${itemName}`}
              style={[styles.row, styles.divided]}
              onPress={() => editor.openLine(line.id)}
            >
              {renderLine(line, index)}
            </Pressable>
          ),
        )}
        <Pressable style={[styles.row, styles.addRow]} onPress={addLine}>
          <Icon icon={Plus} size={18} color="accent" />
          <Text variant="bodyStrong" color="accent">{`Add ${itemName}`}</Text>
        </Pressable>
      </Card>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.md },
  row: { minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  divided: { borderBottomWidth: 1, borderColor: colors.border },
  addRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
