import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import { renderProposal } from './test/render-plan-week.ts';

async function renderEditedProposal() {
  const app = await renderProposal();
  await pressControl('button', 'Lock Monday');
  return app;
}

test.each(['Next week', /^\d calendars$/, 'Close'])(
  '"Keep editing" after %s keeps the edited proposal',
  async (buttonName) => {
    const { fakes } = await renderEditedProposal();
    await pressControl('button', buttonName);
    await act(async () => fakes.dialogPresenter.pressButton('Keep editing'));
    expect(screen.getByRole('button', { name: 'Unlock Monday' })).toBeOnTheScreen();
  },
);

test.each([
  { buttonName: 'Next week', expectedText: 'Jan 24 – 30' },
  { buttonName: 'Close', expectedText: 'Plan your first dinner' },
])('"Discard" after $buttonName shows "$expectedText"', async ({ buttonName, expectedText }) => {
  const { fakes } = await renderEditedProposal();
  await pressControl('button', buttonName);
  await act(async () => fakes.dialogPresenter.pressButton('Discard'));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unedited proposal changes week without a question', async () => {
  await renderProposal();
  await pressControl('button', 'Next week');
  expect(await screen.findByText('Jan 24 – 30')).toBeOnTheScreen();
});

test('an edited proposal does not block the end of the session', async () => {
  const { client } = await renderEditedProposal();
  await act(() => client.signOut());
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
