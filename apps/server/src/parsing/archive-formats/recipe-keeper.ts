import { getElementText } from '../html/page.ts';
import { parsePage } from '../html/parse-page.ts';
import { type ArchiveRecipe, buildArchiveRecipe } from './archive-recipe.ts';

const SECTION_START = '<div class="recipe-details"';
/** Recipe Keeper has no headings, so its users write one as a paragraph in bold. */
const BOLD_PARAGRAPH_PATTERN = /<p><b>([^<]{1,80})<\/b><\/p>/g;

/** Splits `recipes.html` into one part per recipe, without copying. Stops after `maxCount`. */
export function splitRecipeKeeperFile(content: Buffer, maxCount: number): Buffer[] {
  const sections: Buffer[] = [];
  let startOffset = content.indexOf(SECTION_START);
  while (startOffset >= 0 && sections.length < maxCount) {
    const endOffset = content.indexOf(SECTION_START, startOffset + 1);
    sections.push(content.subarray(startOffset, endOffset < 0 ? undefined : endOffset));
    startOffset = endOffset;
  }
  return sections;
}

export function readRecipeKeeperRecipe(section: Uint8Array): ArchiveRecipe | null {
  const html = new TextDecoder().decode(section);
  const page = parsePage(html.replace(BOLD_PARAGRAPH_PATTERN, '<p>**$1**</p>'));
  const listValues = (name: string): string[] =>
    page.elements
      .filter(({ attributes }) => attributes.itemprop === name)
      .map((element) => element.attributes.content ?? getElementText(page, element).trim());
  const readValue = (name: string): string => listValues(name)[0] ?? '';

  const imagePath = page.elements.find(({ tagName }) => tagName === 'img')?.attributes.src;
  return buildArchiveRecipe({
    sourceId: readValue('recipeId'),
    title: readValue('name'),
    description: '',
    notes: readValue('recipeNotes').replace(/\n\s*/g, '\n'),
    nutrition: page.elements
      .filter(({ attributes }) => attributes.itemprop?.startsWith('recipeNut'))
      .flatMap(({ parent }) => (parent ? getElementText(page, parent).trim() : []))
      .join('\n'),
    ingredients: readValue('recipeIngredients'),
    steps: readValue('recipeDirections'),
    yieldText: readValue('recipeYield'),
    prepTime: readValue('prepTime'),
    cookTime: readValue('cookTime'),
    totalTime: '',
    sources: listValues('recipeSource'),
    isFavorite: readValue('recipeIsFavourite') === 'True',
    starCount: Number(readValue('recipeRating')),
    categories: ['recipeCourse', 'recipeCategory', 'recipeCollection'].flatMap(listValues),
    images: imagePath ? [imagePath] : [],
  });
}
