import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { buildCreateRecipe } from '../../../test/support/imported-recipes.ts';
import { captureState } from '../capture-state.ts';

async function openImport(device: Device, extraIngredients: string[]): Promise<void> {
  const creation = buildCreateRecipe({
    title: 'Sticky Tofu Rice Bowls',
    ingredients: ['1 block firm tofu', '1 cup rice', 'peanuts (optional)', ...extraIngredients],
    steps: ['Cook the rice for 15 minutes.', 'Fry the tofu. Serve with naan.'],
  });
  await device.signIn({ isSubscribed: true, profile: { allergens: ['peanut', 'sesame'] } });
  await device.applyMutations([creation]);
  await device.navigate(`/recipe/${creation.id}`);
  await device.page.getByRole('heading', { name: creation.content.title }).waitFor();
}

async function selectSesameAndSoy({ page }: Device): Promise<void> {
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await page.getByRole('checkbox', { name: 'Soy' }).click();
}

captureState('unknown-food--warning', ({ device }) =>
  openImport(device, ['2 tbsp bang bang sauce']),
);

captureState('unknown-food--form', async ({ device }) => {
  await openImport(device, ['2 tbsp bang bang sauce']);
  await pressButton(device.page, 'Tell us');
});

captureState('unknown-food--declared', async ({ device }) => {
  await openImport(device, ['2 tbsp bang bang sauce']);
  await pressButton(device.page, 'Tell us');
  await selectSesameAndSoy(device);
  await pressButton(device.page, 'Save');
  await device.page.getByText('You said').waitFor();
});

captureState('unknown-food--change', async ({ device }) => {
  await openImport(device, ['2 tbsp bang bang sauce']);
  await pressButton(device.page, 'Tell us');
  await selectSesameAndSoy(device);
  await pressButton(device.page, 'Save');
  await pressButton(device.page, 'Change');
});

captureState('unknown-food--list', async ({ device }) => {
  await openImport(device, ['2 tbsp bang bang sauce', '1 tsp Nana’s rub', '1 cup house dressing']);
  await pressButton(device.page, 'Tell us');
  await device.page.getByRole('button', { name: /^bang bang sauce/ }).click();
  await selectSesameAndSoy(device);
  await pressButton(device.page, 'Save');
});
