import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { hash } from 'node:crypto';
import { v5 as generateNameBasedUuid } from 'uuid';
import type { ArchiveRecipe } from '../parsing/archive-formats/archive-recipe.ts';

/** Ignores case, punctuation and how the steps are split. */
function getFingerprint({ title, ingredients, steps }: RecipeContent, notes: string): string {
  const text = [title, ...[...ingredients, ...steps].map((line) => line.text), notes].join('');
  return hash('sha1', text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
}

/** Knows a household's recipes by id and by text, so that an archive adds none of them twice. */
export class RecipeIndex {
  readonly #userId: string;
  readonly #activeIds = new Set<string>();
  readonly #deletedIds = new Set<string>();
  readonly #idsByFingerprint = new Map<string, string>();

  constructor(userId: string) {
    this.#userId = userId;
  }

  addRecipe(id: string, content: RecipeContent): void {
    this.#activeIds.add(id);
    // Two photographed cards or bookmarks may have nothing but their title in common.
    if (content.ingredients.length + content.steps.length === 0) return;
    // A copy without notes adds nothing, whereas a copy with other notes does.
    for (const notes of ['', content.notes])
      this.#idsByFingerprint.set(getFingerprint(content, notes), id);
  }

  addTombstone(id: string): void {
    this.#deletedIds.add(id);
  }

  /** Returns the same id whenever this user imports `recipe`, until they delete that copy. */
  deriveId({ sourceId, content }: ArchiveRecipe): string {
    let id = generateNameBasedUuid(sourceId || JSON.stringify(content), this.#userId);
    while (this.#deletedIds.has(id)) id = generateNameBasedUuid(id, this.#userId);
    return id;
  }

  /** Returns the id of the household's copy of `recipe`, which may have been edited since. */
  findDuplicateId(recipe: ArchiveRecipe): string | undefined {
    const { sourceId, content } = recipe;
    return (
      [sourceId, this.deriveId(recipe)].find((id) => this.#activeIds.has(id)) ??
      this.#idsByFingerprint.get(getFingerprint(content, content.notes))
    );
  }
}
