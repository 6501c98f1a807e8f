import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';

async function openImport(device: Device): Promise<void> {
  await device.signIn({ isSubscribed: true, profile: { allergens: ['tree-nut'] } });
  await device.navigate('/import');
  await device.page.getByLabel('Recipe link').waitFor();
}

async function importLink(device: Device, link: string, expectedText: string): Promise<void> {
  await openImport(device);
  await device.shareText(link);
  await device.page.getByText(expectedText).waitFor();
}

captureState('import--start', ({ device }) => openImport(device));

captureState('import--start-offline', async ({ device }) => {
  await openImport(device);
  await device.setOnline(false);
  await device.page.getByText('Importing a link needs a connection').waitFor();
});

captureState('import--invalid-link', async ({ device }) => {
  await openImport(device);
  await device.page.getByLabel('Recipe link').fill('pea soup');
  await pressButton(device.page, 'Import recipe');
});

captureState('import--clipboard-empty', async ({ device }) => {
  await openImport(device);
  await pressButton(device.page, 'Paste copied link');
  await device.page.getByRole('alert').waitFor();
});

captureState('import--in-progress', ({ device }) =>
  importLink(device, SAMPLE_LINKS.unresponsivePage, 'Reading the recipe'),
);

captureState('import--failed', ({ device }) =>
  importLink(device, SAMPLE_LINKS.signInWall, 'Try again'),
);

captureState('import--not-started', async ({ device }) => {
  await device.page.route('**/v1/import-jobs/*', (route) =>
    route.fulfill({
      status: 429,
      json: {
        error: { code: 'rate_limited', message: 'Too many requests. Try again in a minute.' },
      },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await importLink(device, SAMPLE_LINKS.blog, 'Couldn’t start the import');
});

captureState('import--offline', async ({ device }) => {
  await openImport(device);
  await device.setOnline(false);
  await device.shareText(SAMPLE_LINKS.blog);
});

captureState('import--paused', async ({ device }) => {
  await device.page.route('**/v1/config', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { import_enabled: false } }),
  );
  await device.signIn({ isSubscribed: true });
  await device.launch('/import');
  await device.page.getByText('Importing is paused').waitFor();
});

captureState('import--paste', async ({ device }) => {
  await openImport(device);
  await device.page.getByText('Paste text').click();
});

captureState('import--paste-without-recipe', ({ device }) =>
  importLink(device, 'Best pasta of my life. Recipe soon! #pasta', 'Include both'),
);

captureState('import--draft', ({ device }) =>
  importLink(device, SAMPLE_LINKS.blog, 'Review recipe'),
);

captureState('import--draft-guessed-servings', ({ device }) =>
  importLink(
    device,
    'Pea toast\n1 cup peas\n2 slices rye\nBoil the peas for 3 minutes.',
    'A guess',
  ),
);

captureState('import--draft-ingredient', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.blog, 'Review recipe');
  await pressButton(device.page, '1/4 tsp nutmeg');
});

captureState('import--draft-step', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.blog, 'Review recipe');
  await device.page.getByText('Cook the linguine').click();
});

captureState('import--manual-invalid', async ({ device }) => {
  await openImport(device);
  await device.page.getByText('Enter manually').click();
  await pressButton(device.page, 'Save recipe');
});

captureState('import--saved', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.blog, 'Review recipe');
  await pressButton(device.page, 'Save recipe');
});

captureState('import--saved-and-planned', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.blog, 'Review recipe');
  await pressButton(device.page, 'Save recipe');
  await pressButton(device.page, 'Add to plan');
  await device.page.getByRole('button', { name: /^Add to tonight/ }).click();
  await device.page.getByText('Planned for tonight.').waitFor();
});

captureState('import--saved-without-image', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.pageWithoutMarkup, 'Review recipe');
  await pressButton(device.page, 'Save recipe');
});

captureState('import--edit', async ({ device }) => {
  await importLink(device, SAMPLE_LINKS.pageWithoutMarkup, 'Review recipe');
  await pressButton(device.page, 'Save recipe');
  await pressButton(device.page, 'View recipe');
  await device.page.getByRole('button', { name: 'Edit' }).click();
  await device.page.getByLabel('Total minutes').fill('20');
});

captureState('import--edit-deleted', async ({ device }) => {
  await device.signIn();
  await device.navigate('/import?recipeId=deleted-import');
  await device.page.getByText('This recipe is gone').waitFor();
});
