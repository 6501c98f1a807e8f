import { DRAFT_LIMITS } from '@weeknight/core/import/recipe-draft.ts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { EditableList, type ListProps } from './editable-list.tsx';
import { IngredientRow } from './ingredient-row.tsx';

/** Return starts the next ingredient, and a pasted list becomes one ingredient per line. */
function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/, DRAFT_LIMITS.ingredientCount)
    .map((line) => line.slice(0, DRAFT_LIMITS.ingredientLength));
}

export function IngredientList(props: ListProps<string>): ReactElement {
  return (
    <EditableList
      {...props}
      header={
        <SectionHeader
          title="Ingredients"
          subtitle={props.items.length > 0 ? 'Tap a line to change, move or remove it.' : undefined}
        />
      }
      itemName="ingredient"
      blankItem=""
      renderItem={(line) => <IngredientRow line={line} />}
      renderFields={(line, replaceItem) => (
        <TextField
          label="Ingredient"
          placeholder="2 cloves garlic, sliced"
          value={line}
          multiline
          autoFocus
          autoCapitalize="none"
          style={styles.input}
          onChangeText={(text) => replaceItem(splitLines(text))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 48 } });
