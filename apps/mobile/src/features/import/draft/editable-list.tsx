import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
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

export interface ListProps<Item> {
  items: Item[];
  errorMessage: string | undefined;
  onUpdate: (update: (items: Item[]) => Item[]) => void;
}

interface EditableListProps<Item> extends ListProps<Item> {
  header: ReactNode;
  /** Lowercase and singular, for labels: "step". */
  itemName: string;
  blankItem: Item;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Replacing the item with several moves the editor to the last of them. */
  renderFields: (item: Item, replaceItem: (replacements: Item[]) => void) => ReactNode;
}

function spliceItems<Item>(
  items: Item[],
  index: number,
  removedCount: number,
  insertedItems: Item[],
): Item[] {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index + removedCount)];
}

/** Shows items as text. Tapping one opens it for editing, moving and removing. */
export function EditableList<Item>({
  header,
  items,
  itemName,
  blankItem,
  errorMessage,
  onUpdate,
  renderItem,
  renderFields,
}: EditableListProps<Item>): ReactElement {
  const styles = useStyles();
  const showToast = useShowToast();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceItem(index: number, replacements: Item[]): void {
    onUpdate((current) => spliceItems(current, index, 1, replacements));
    setEditedIndex(replacements.length === 0 ? null : index + replacements.length - 1);
  }

  function moveItem(item: Item, index: number, targetIndex: number): void {
    onUpdate((current) => spliceItems(spliceItems(current, index, 1, []), targetIndex, 0, [item]));
    setEditedIndex(targetIndex);
  }

  function removeItem(item: Item, index: number): void {
    replaceItem(index, []);
    const restoreItem = (): void => onUpdate((current) => spliceItems(current, index, 0, [item]));
    showToast({
      message: `Removed the ${itemName}`,
      action: { label: 'Undo', onPress: restoreItem },
    });
  }

  return (
    <View style={styles.section}>
      {header}
      <Card isPadded={false}>
        {items.map((item, index) =>
          index === editedIndex ? (
            // The constant key keeps the input mounted, and the keyboard open, while the row moves.
            <RowEditor
              key="editor"
              itemName={itemName}
              onMoveUp={index > 0 ? () => moveItem(item, index, index - 1) : undefined}
              onMoveDown={
                index < items.length - 1 ? () => moveItem(item, index, index + 1) : undefined
              }
              onRemove={() => removeItem(item, index)}
              onDone={() => (item === blankItem ? replaceItem(index, []) : setEditedIndex(null))}
            >
              {renderFields(item, (replacements) => replaceItem(index, replacements))}
            </RowEditor>
          ) : (
            <Pressable
              key={index}
              accessibilityHint={`Edits the ${itemName}`}
              style={[styles.row, styles.divided]}
              onPress={() => setEditedIndex(index)}
            >
              {renderItem(item, index)}
            </Pressable>
          ),
        )}
        <Pressable
          style={[styles.row, styles.addRow]}
          onPress={() => replaceItem(items.length, [blankItem])}
        >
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
