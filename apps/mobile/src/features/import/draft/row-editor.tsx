import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { SPACING } from '../../../ui/theme/tokens.ts';

interface RowEditorProps {
  itemName: string;
  otherListName: string;
  /** Omitted for the first row. */
  onMoveUp?: () => void;
  /** Omitted for the last row. */
  onMoveDown?: () => void;
  onMoveToOtherList: () => void;
  onRemove: () => void;
  onDone: () => void;
  children: ReactNode;
}

export function RowEditor({
  itemName,
  otherListName,
  onMoveUp,
  onMoveDown,
  onMoveToOtherList,
  onRemove,
  onDone,
  children,
}: RowEditorProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.editor}>
      {children}
      <Button
        label={`Move to ${otherListName}`}
        variant="text"
        size="small"
        icon={ArrowUpDown}
        style={styles.listButton}
        onPress={onMoveToOtherList}
      />
      <View style={styles.toolbar}>
        <IconButton
          icon={ArrowUp}
          tone="surface"
          label={`Move ${itemName} up`}
          disabled={!onMoveUp}
          onPress={onMoveUp}
        />
        <IconButton
          icon={ArrowDown}
          tone="surface"
          label={`Move ${itemName} down`}
          disabled={!onMoveDown}
          onPress={onMoveDown}
        />
        <IconButton
          icon={Trash}
          tone="surface"
          label={`Remove ${itemName}`}
          style={styles.lastTool}
          onPress={onRemove}
        />
        <Button label="Done" size="small" onPress={onDone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  editor: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: colors.fill },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  listButton: { alignSelf: 'flex-start', paddingHorizontal: SPACING.sm },
  lastTool: { marginRight: 'auto' },
}));
