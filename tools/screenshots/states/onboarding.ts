import { captureState } from '../capture-state.ts';

captureState('onboarding--diets-empty', async ({ device }) => {
  await device.signIn({ profile: { isOnboarded: false } });
});

captureState('onboarding--diets-selected', async ({ device }) => {
  await device.signIn({
    profile: { isOnboarded: false, diets: ['pescatarian', 'gluten-free'], allergens: ['peanut'] },
  });
});

captureState('onboarding--profile', async ({ device }) => {
  await device.signIn({ profile: { isOnboarded: false } });
  await device.page.getByRole('button', { name: 'Continue' }).click();
  await device.page.getByRole('button', { name: 'Skip for now' }).click();
});

captureState('onboarding--name-missing', async ({ device }) => {
  await device.signIn({ profile: { isOnboarded: false, displayName: '' } });
  await device.page.getByRole('button', { name: 'Continue' }).click();
  await device.page.getByRole('button', { name: 'Skip for now' }).click();
  await device.page.getByRole('button', { name: 'Start planning' }).click();
});
