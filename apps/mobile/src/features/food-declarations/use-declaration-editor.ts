import { findDeclaration } from '@weeknight/core/diets/apply-declarations.ts';
import type { FoodComponent } from '@weeknight/core/foods/food.ts';
import { getFoodKey } from '@weeknight/core/foods/get-food-key.ts';
import { useClient, useClientState } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface DeclarationEditor {
  saveDeclaration: (components: FoodComponent[]) => void;
  /** Offers Undo. */
  deleteDeclaration: () => void;
}

/** Edits the household's declaration of the food `name`. */
export function useDeclarationEditor(name: string): DeclarationEditor {
  const client = useClient();
  const showToast = useShowToast();
  const declaration = useClientState((state) =>
    findDeclaration(state.sharedRows.foodDeclarations, name),
  );
  const id = declaration?.id ?? getFoodKey(name);

  function saveDeclaration(components: FoodComponent[]): void {
    const seenComponents = declaration?.components;
    client.applyMutations([{ type: 'declareFood', id, name, components, seenComponents }]);
  }

  function deleteDeclaration(): void {
    if (!declaration) return;
    client.applyMutations([{ type: 'deleteFoodDeclaration', id }]);
    showToast({
      message: `Removed your answer for “${name}”`,
      action: { label: 'Undo', onPress: () => saveDeclaration(declaration.components) },
    });
  }

  return { saveDeclaration, deleteDeclaration };
}
