import { formatExactAmount } from '@weeknight/core/quantities/format-amount.ts';
import { type InferType, object } from 'yup';
import { type ArchiveRecipe, buildArchiveRecipe } from './archive-recipe.ts';
import {
  booleanField,
  buildListField,
  decodeImages,
  numberField,
  parseJsonFile,
  textField,
} from './json-fields.ts';

/** The unit of each `quantityType`. `ITEM` has none, and `SECTION` marks a heading. */
const UNITS = new Map(
  Object.entries({
    GRAMS: 'g',
    KGS: 'kg',
    MILLS: 'ml',
    LITRES: 'l',
    CENTILITER: 'cl',
    DECILITER: 'dl',
    TEASPOON: 'tsp',
    TABLESPOON: 'tbsp',
    CUP: 'cup',
    POUND: 'lb',
    OUNCE: 'oz',
    FLUID_OUNCE: 'fl oz',
    BOTTLE: 'bottle',
    PINCH: 'pinch',
    CAN: 'can',
    BUNCH: 'bunch',
    PACKET: 'packet',
  }),
);

const ingredientSchema = object({
  order: numberField,
  ingredient: object({ name: textField }),
  quantity: object({
    amount: numberField,
    secondaryAmount: numberField,
    quantityType: textField,
  }).nullable(),
});

const recipeSchema = object({
  uuid: textField,
  name: textField,
  notes: textField,
  /** The format's own spelling. */
  neutritionalInfo: textField,
  serves: textField,
  duration: textField,
  cookingDuration: textField,
  webLink: textField,
  sourceName: textField,
  rating: numberField,
  ingredients: buildListField(ingredientSchema),
  steps: buildListField(object({ order: numberField, step: textField, isSection: booleanField })),
  tags: buildListField(object({ name: textField })),
  images: buildListField(textField),
});

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.order - right.order);
}

function formatLine({
  ingredient: { name },
  quantity,
}: InferType<typeof ingredientSchema>): string {
  if (quantity?.quantityType === 'SECTION') return `# ${name}`;
  if (!quantity?.amount) return name;
  const amountText = formatExactAmount({
    quantity: quantity.amount,
    quantityMax: quantity.secondaryAmount > quantity.amount ? quantity.secondaryAmount : null,
    unit: UNITS.get(quantity.quantityType) ?? null,
  });
  return `${amountText} ${name}`;
}

export function readCroutonRecipe(content: Uint8Array): ArchiveRecipe | null {
  const recipe = recipeSchema.validateSync(parseJsonFile(content));
  return buildArchiveRecipe({
    sourceId: recipe.uuid,
    title: recipe.name,
    description: '',
    notes: recipe.notes,
    nutrition: recipe.neutritionalInfo,
    ingredients: sortByOrder(recipe.ingredients).map(formatLine).join('\n'),
    steps: sortByOrder(recipe.steps)
      .map(({ step, isSection }) => (isSection ? `# ${step}` : step))
      .join('\n'),
    yieldText: recipe.serves,
    prepTime: recipe.duration,
    cookTime: recipe.cookingDuration,
    totalTime: '',
    sources: [recipe.webLink, recipe.sourceName],
    isFavorite: false,
    starCount: recipe.rating,
    categories: recipe.tags.map(({ name }) => name),
    images: decodeImages(recipe.images),
  });
}
