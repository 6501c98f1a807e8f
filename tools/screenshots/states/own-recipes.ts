import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';

async function shareLink(device: Device, link: string, expectedText: string): Promise<void> {
  await device.signIn({ isSubscribed: true });
  await device.shareText(link);
  await device.page.getByText(expectedText, { exact: true }).waitFor();
}

async function openArchiveImport(device: Device): Promise<void> {
  await device.signIn({ isSubscribed: true });
  await device.navigate('/import');
  await device.page.getByText('Bring a whole collection').click();
}

async function pickArchive({ page }: Device, byteCount = Infinity): Promise<void> {
  const archive = await page.request.get(`${process.env.API_URL}/dev/sample.paprikarecipes`);
  const buffer = (await archive.body()).subarray(0, byteCount);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose the file');
  await (await fileChooser).setFiles({ name: 'My Recipes.paprikarecipes', mimeType: '', buffer });
}

async function chooseArchive(device: Device, byteCount?: number): Promise<void> {
  await openArchiveImport(device);
  await pickArchive(device, byteCount);
}

async function openImported(device: Device): Promise<void> {
  await chooseArchive(device);
  await pressButton(device.page, 'See your recipes');
  await device.page.getByLabel('Search imported recipes').waitFor();
}

captureState('blocked-site--rejected', ({ device }) =>
  shareLink(device, SAMPLE_LINKS.browserOnlyPage, 'Open the page'),
);

captureState('blocked-site--browser', async ({ device }) => {
  await shareLink(device, SAMPLE_LINKS.browserOnlyPage, 'Open the page');
  await pressButton(device.page, 'Open the page');
});

captureState('blocked-site--browser-without-recipe', async ({ device }) => {
  await shareLink(device, SAMPLE_LINKS.signInWall, 'Open the page');
  await pressButton(device.page, 'Open the page');
  await pressButton(device.page, 'Import this recipe');
  await device.page.getByText('Open the whole recipe').waitFor();
});

captureState('blocked-site--page-failed', async ({ device }) => {
  await shareLink(device, 'https://missing.example.com/pea-soup', 'Open the page');
  await pressButton(device.page, 'Open the page');
  await device.page.getByText('The page didn’t load').waitFor();
});

captureState('blocked-site--draft', async ({ device }) => {
  await shareLink(device, SAMPLE_LINKS.browserOnlyPage, 'Open the page');
  await pressButton(device.page, 'Open the page');
  await pressButton(device.page, 'Import this recipe');
  await device.page.getByText('Review recipe').waitFor();
});

captureState('archive--start', ({ device }) => openArchiveImport(device));

captureState('archive--importing', async ({ device }) => {
  await device.page.route('**/v1/archive-imports/*', (route) => {
    const receivedByteCount = route.request().postDataJSON().byteCount;
    const json = { status: 'importing', receivedByteCount, itemCount: 312, processedItemCount: 90 };
    return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await chooseArchive(device);
  await device.page.getByText('You can close the app').waitFor();
});

captureState('archive--uploading-offline', async ({ device }) => {
  await device.page.route('**/v1/archive-imports/*', () => {});
  await chooseArchive(device);
  await device.setOnline(false);
});

captureState('archive--damaged', async ({ device }) => {
  await chooseArchive(device, 1000);
  await device.page.getByText('This file is damaged').waitFor();
});

captureState('archive--unreadable', async ({ device }) => {
  await openArchiveImport(device);
  await device.page.evaluate(() => {
    window.preview.fakes.filePicker.chooseFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(device.page, 'Choose the file');
});

captureState('archive--nothing-new', async ({ device }) => {
  await openImported(device);
  await device.navigate('/import-archive');
  await pickArchive(device);
  await device.page.getByText('Nothing new').waitFor();
});

captureState('archive--summary', async ({ device }) => {
  await chooseArchive(device);
  await device.page.getByText('8 recipes came in').waitFor();
});

captureState('archive--skipped', async ({ device }) => {
  await chooseArchive(device);
  await device.page.getByRole('radio', { name: 'Skipped' }).click();
});

captureState('own-recipes--list', ({ device }) => openImported(device));

captureState('own-recipes--no-results', async ({ device }) => {
  await openImported(device);
  await device.page.getByLabel('Search imported recipes').fill('trifle');
});

captureState('own-recipes--actions', async ({ device }) => {
  await openImported(device);
  await device.page.getByRole('button', { name: 'Coconut Rice' }).click();
  await device.page.getByText('Delete recipe').scrollIntoViewIfNeeded();
});

captureState('own-recipes--waiting', async ({ device }) => {
  await openImported(device);
  await device.shareText(SAMPLE_LINKS.blog);
  await device.page.getByText('Review recipe').waitFor();
  await device.launch('/collections');
});

captureState('own-recipes--duplicate', async ({ device }) => {
  await shareLink(device, SAMPLE_LINKS.deviceOnlyPage, 'Review recipe');
  await pressButton(device.page, 'Save recipe');
  await device.shareText(SAMPLE_LINKS.deviceOnlyPage);
  await device.page.getByText('Already imported').waitFor();
});

captureState('own-recipes--library-copy', async ({ device }) => {
  await device.signIn({ isSubscribed: true });
  await device.navigate('/recipe/shakshuka-with-feta');
  await device.page.getByText('Make my own version').click();
  await device.page.getByText('Change photo').waitFor();
});
