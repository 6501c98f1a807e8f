import { buildDietaryProfile } from '@weeknight/core/diets/derive-labels.ts';
import { describeDietaryProfile } from '@weeknight/core/diets/describe-diets.ts';
import { COMPONENT_LABELS, type FoodMention } from '@weeknight/core/diets/diets.ts';
import { FOOD_COMPONENTS, type FoodComponent } from '@weeknight/core/foods/food.ts';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useCloseSheet } from '../../hooks/use-close-sheet.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useDeclarationEditor } from './use-declaration-editor.ts';

interface FoodDeclarationFormProps {
  food: FoodMention;
  /** Returns to the list of foods. Without it, the form closes the sheet. */
  onBack?: () => void;
}

/** Null is no answer yet, whereas an empty list is the answer "None of these". */
type Selection = FoodComponent[] | null;

function describeSelection(food: FoodMention, selection: Selection): string {
  if (!selection) return 'Read the label and tap all that it contains.';
  return describeDietaryProfile(
    buildDietaryProfile([{ ...food, components: selection, isKnown: true, isOptional: false }]),
  );
}

export function FoodDeclarationForm({ food, onBack }: FoodDeclarationFormProps): ReactElement {
  const { saveDeclaration, deleteDeclaration } = useDeclarationEditor(food.name);
  const [initialSelection] = useState<Selection>(
    food.isDeclared || food.components.length > 0 ? food.components : null,
  );
  const [selection, setSelection] = useState(initialSelection);
  const closeSheet = useCloseSheet(selection !== initialSelection);
  const closeForm = onBack ?? closeSheet;

  function changeSelection(nextSelection: Selection): void {
    playSelectionHaptic();
    setSelection(nextSelection);
  }

  function toggleComponent(component: FoodComponent): void {
    const components = toggleItem(selection ?? [], component);
    changeSelection(components.length > 0 ? components : null);
  }

  function handleSave(): void {
    if (selection) saveDeclaration(selection);
    closeForm();
  }

  function handleDelete(): void {
    closeForm();
    deleteDeclaration();
  }

  const hasNoComponents = selection?.length === 0;
  return (
    <Sheet
      title={`What’s in “${food.name}”?`}
      subtitle="Applies to every recipe that uses it."
      onDismiss={onBack}
      footer={
        <>
          <Button label="Save" disabled={!selection} onPress={handleSave} />
          {food.isDeclared && (
            <Button label="Remove answer" variant="text" size="small" onPress={handleDelete} />
          )}
        </>
      }
    >
      <ChipGroup>
        {FOOD_COMPONENTS.map((component) => (
          <Chip
            key={component}
            label={COMPONENT_LABELS[component]}
            isSelected={selection?.includes(component) ?? false}
            onPress={() => toggleComponent(component)}
          />
        ))}
        <Chip
          label="None of these"
          isSelected={hasNoComponents}
          onPress={() => changeSelection(hasNoComponents ? null : [])}
        />
      </ChipGroup>
      <Banner tone="surface" icon={Tag} message={describeSelection(food, selection)} />
    </Sheet>
  );
}
