import { SAMPLE_LINKS } from '../../../dev/fakes/sample-links.ts';
import { pressButton } from '../../../test/acceptance/harness/cook-mode.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { scrollToText } from '../support/interactions.ts';

const MEATBALLS = `Hi Sam,

Sticky Ginger Meatballs

We make these most Fridays, and the sauce is the whole point.
Makes 24 meatballs
Prep time: 15 min

Meatballs:
1 lb ground chicken
1 egg

For the sauce:
3 tbsp soy sauce
2 tbsp honey
chopped peanuts (optional)

Mix the chicken, egg and breadcrumbs in a large bowl and roll into balls.
Bake 12 minutes covered and 5 minutes uncovered.
Simmer the sauce ingredients with the ginger for 3 minutes.

Notes
They freeze well for a month.

Sent from my phone`;

async function openDraft(device: Device): Promise<void> {
  await device.signIn({ isSubscribed: true, profile: { allergens: ['peanut'] } });
  await device.shareText(MEATBALLS);
  await device.page.getByText('Review recipe').waitFor();
}

captureState('draft--description-and-yield', ({ device }) => openDraft(device));

captureState('draft--groups-and-missing-foods', async ({ device }) => {
  await openDraft(device);
  await scrollToText(device, 'chopped peanuts');
});

captureState('draft--step-with-two-timers', async ({ device }) => {
  await openDraft(device);
  await pressButton(device.page, 'Add step');
  await device.page
    .getByLabel('Step', { exact: true })
    .fill('Broil 2 minutes, then rest 5 minutes.');
  await scrollToText(device, 'Move to ingredients');
});

captureState('draft--omitted-text-and-notes', async ({ device }) => {
  await openDraft(device);
  await device.page.getByText('Text we left out').click();
  await scrollToText(device, 'Sent from my phone');
});

captureState('draft--replace', async ({ device }) => {
  await openDraft(device);
  await device.shareText(SAMPLE_LINKS.blog);
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('draft--discard', async ({ device }) => {
  await openDraft(device);
  await pressButton(device.page, 'Discard draft');
});

captureState('draft--image-rejected', async ({ device }) => {
  await openDraft(device);
  await device.page.evaluate(() => {
    window.preview.fakes.filePicker.chooseFile = async () => ({
      fileName: 'soup.jpg',
      content: new Uint8Array(8),
    });
  });
  await pressButton(device.page, 'Add a photo');
  await device.page.getByRole('alert').waitFor();
});

captureState('draft--saved-with-groups', async ({ device }) => {
  await openDraft(device);
  await pressButton(device.page, 'Save recipe');
  await pressButton(device.page, 'View recipe');
  await scrollToText(device, 'For the sauce');
});
