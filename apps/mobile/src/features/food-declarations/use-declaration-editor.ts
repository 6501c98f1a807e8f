import { findDeclaration } from '@weeknight/core/diets/apply-declarations.ts';
import type { FoodComponent } from '@weeknight/core/foods/food.ts';
import { getFoodKey } from '@weeknight/core/foods/get-food-key.ts';
import { useState } from 'react';
import { useClient } from '../../hooks/use-client.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

interface DeclarationEditor {
  saveDeclaration: (components: FoodComponent[]) => void;
  /** Offers Undo. */
  deleteDeclaration: () => void;
}

/** Edits the household's declaration of the food `name`, as it was when the form opened. */
export function useDeclarationEditor(name: string): DeclarationEditor {
  const client = useClient();
  const showToast = useShowToast();
  const [declaration] = useState(() =>
    findDeclaration(client.store.getState().sharedRows.foodDeclarations, name),
  );
  const id = declaration?.id ?? getFoodKey(name);
  const seenComponents = declaration?.components;

  function saveDeclaration(components: FoodComponent[]): void {
    client.applyMutations([{ type: 'declareFood', id, name, components, seenComponents }]);
  }

  function deleteDeclaration(): void {
    if (!declaration) return;
    client.applyMutations([{ type: 'deleteFoodDeclaration', id, seenComponents }]);
    showToast({
      message: `Removed your answer for “${name}”`,
      action: { label: 'Undo', onPress: () => saveDeclaration(declaration.components) },
    });
  }

  return { saveDeclaration, deleteDeclaration };
}
