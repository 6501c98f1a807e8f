import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../ui/section-header.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { EditableList, type ListProps } from './editable-list.tsx';
import { IngredientRow } from './ingredient-row.tsx';

export function IngredientList(props: ListProps): ReactElement {
  return (
    <EditableList
      {...props}
      listName="ingredients"
      header={
        <SectionHeader
          title="Ingredients"
          subtitle={props.lines.length > 0 ? 'Tap a line to change, move or remove it.' : undefined}
        />
      }
      renderLine={({ text }) => <IngredientRow line={text} />}
      renderFields={({ text }, changeText) => (
        <TextField
          label="Ingredient"
          placeholder="2 cloves garlic, sliced"
          hint="End with a colon to start a group, like “Sauce:”."
          value={text}
          multiline
          autoFocus
          autoCapitalize="none"
          style={styles.input}
          onChangeText={changeText}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 48 } });
