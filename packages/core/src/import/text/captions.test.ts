import { expect, test } from 'vitest';
import { parseRecipeText } from './parse-recipe-text.ts';

const LIST = '1 cup orzo\n2 cups stock';
const STEP = 'Simmer the orzo for 9 minutes.';

test.each([
  ['a spoken list', `Lemon orzo 🍋 you need 1 cup orzo, 2 cups stock. ${STEP} #fyp`],
  ['tight bullets', `Lemon orzo Ingredients: -1 cup orzo -2 cups stock Steps: 1.${STEP}`],
  ['slashes', `Lemon orzo / 1 cup orzo / 2 cups stock / ${STEP}`],
  ['no punctuation', `lemon orzo 1 cup orzo 2 cups stock ${STEP.toLowerCase()}`],
  ['styled letters', `𝗟𝗲𝗺𝗼𝗻 𝗼𝗿𝘇𝗼\n${LIST}\n① ${STEP}`],
  ['an advertising label', `AD | Lemon orzo\n1 cup @somebrand orzo\n2 cups stock\n${STEP}`],
  ['praise after its title', `Lemon orzo 😍🔥 the one my kids beg for!\n${LIST}\n${STEP}`],
  ['a sponsor', `Thanks to Boxly for sponsoring!\nUse code PAN\nLemon orzo\n${LIST}\n${STEP}`],
  ['an opening question', `Need dinner fast?\nLemon orzo\n${LIST}\n${STEP}`],
  ['a sign-off', `Lemon orzo\n${LIST}\n${STEP}\nPer serving: 420 cal\nWho wants a bowl?`],
  ['a gear list', `Lemon orzo\n${LIST}\n${STEP}\nMY GEAR:\n8" knife\nCut boards by Oak Co.`],
])('reads a caption with %s', (_description, caption) => {
  expect(parseRecipeText(caption)).toMatchObject({
    title: 'Lemon orzo',
    ingredientLines: ['1 cup orzo', '2 cups stock'],
    stepTexts: [STEP],
  });
});

test('"One pan orzo" is a title and not a measured ingredient', () => {
  expect(parseRecipeText(`One pan orzo\n${LIST}\n${STEP}`)?.title).toBe('One pan orzo');
});

test('collects the ingredients of a second component from between the steps', () => {
  expect(
    parseRecipeText(`Orzo\n${LIST}\n${STEP}\nFor the sauce\n1 cup yogurt\nWhisk it.`),
  ).toMatchObject({
    ingredientLines: ['1 cup orzo', '2 cups stock', 'For the sauce:', '1 cup yogurt'],
    stepTexts: [STEP, 'Whisk it.'],
  });
});

test('takes the ingredients from steps that state their own amounts', () => {
  const recipe = parseRecipeText('Fry 1 onion in 2 tbsp butter. Add 1 can chickpeas.');
  expect(recipe?.ingredientLines).toEqual(['1 onion', '2 tbsp butter', '1 can chickpeas']);
});

test.each([
  ['ingredients without steps', `Orzo\n${LIST}\nMake this tonight!\nFull method on my blog`],
  ['a food diary', 'What I eat in a day\nLunch: 150g chicken\nDinner: 200g cod\nKeep going!'],
  ['a grocery haul', 'Haul\n2 lb chicken\n12 eggs\nCheck my stories for prices.'],
  ['a workout', 'Leg day\n12 squats\n20 lb dumbbells\nRest 60 seconds.\nRepeat 3 times.'],
])('finds no recipe in %s', (_description, caption) => {
  expect(parseRecipeText(caption)).toBeNull();
});
