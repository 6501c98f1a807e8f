import { compileWithSteps } from '../../recipes/test/recipe-file.ts';

/** Four servings in four steps. All but the second have a timer. */
export const SAMPLE_RECIPE = compileWithSteps(
  ['200 g spaghetti', '4 tomatoes'],
  [
    {
      label: 'Spaghetti',
      text: 'Boil the spaghetti.',
      activeSeconds: 30,
      timerSeconds: 480,
      equipment: ['large pot'],
      uses: ['spaghetti'],
    },
    {
      label: 'Slice',
      text: 'Slice the tomatoes.',
      equipment: ['cutting board'],
      uses: ['tomatoes'],
    },
    {
      label: 'Sauce',
      text: 'Simmer with 100 ml wine.',
      timerSeconds: 300,
      equipment: ['large skillet'],
    },
    {
      label: 'Rest',
      text: 'Toss and let it rest.',
      activeSeconds: 5,
      timerSeconds: 60,
      equipment: ['large pot'],
    },
  ],
);
