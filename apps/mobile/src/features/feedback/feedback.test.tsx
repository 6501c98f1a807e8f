import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/press-control.ts';
import type { TestApp } from '../../test/render-app.tsx';
import { buildAddMutation, TODAY } from '../plan/test/plan-scenario.ts';
import { addMember, renderPlan } from '../plan/test/render-plan.ts';

const RECIPE_ID = 'miso-salmon-bowl';

function getFeedback({ client }: TestApp) {
  return client.store.getState().sharedRows.recipeFeedback.get(RECIPE_ID);
}

function renderRatedRecipe() {
  return renderPlan({
    path: `/recipe/${RECIPE_ID}`,
    mutations: [{ type: 'setRecipeFeedback', id: RECIPE_ID, rating: 'loved', note: 'Less miso' }],
  });
}

test('the rating and note given after cooking reach another member', async () => {
  let member!: TestApp;
  await renderPlan({
    prepare: async (app) => {
      member = await addMember(app, { displayName: 'Blair' });
    },
    mutations: [buildAddMutation(TODAY, RECIPE_ID)],
  });
  await pressControl('button', 'Mark as cooked');

  await pressControl('radio', 'Loved it');
  await userEvent.paste(screen.getByLabelText('Note for next time'), ' Less miso ');
  await pressControl('button', 'Done');

  await waitFor(() =>
    expect(getFeedback(member)).toMatchObject({ rating: 'loved', note: 'Less miso' }),
  );
});

test('Skip stores no feedback', async () => {
  const app = await renderPlan({ mutations: [buildAddMutation(TODAY, RECIPE_ID)] });
  await pressControl('button', 'Mark as cooked');
  await pressControl('button', 'Skip');
  expect(getFeedback(app)).toBeUndefined();
});

test('Recipe Detail changes the rating and keeps the note', async () => {
  await renderRatedRecipe();
  await pressControl('button', /^Loved it/);
  await pressControl('radio', 'Never again');
  await pressControl('button', 'Done');
  expect(await screen.findByRole('button', { name: /^Never again/ })).toHaveTextContent(
    /Less miso/,
  );
});

test('a line that arrives while the note is being edited is kept', async () => {
  const app = await renderRatedRecipe();
  await pressControl('button', /^Loved it/);
  await userEvent.paste(await screen.findByLabelText('Note for next time'), 'No miso');

  await act(() => {
    app.client.applyMutations([{ type: 'setRecipeFeedback', id: RECIPE_ID, note: 'Add lime' }]);
  });
  await pressControl('button', 'Done');

  expect(getFeedback(app)?.note).toBe('Add lime\nNo miso');
});

test('"Get ready" shows the note', async () => {
  await renderRatedRecipe();
  await pressControl('button', 'Start cooking');
  await screen.findByText('Get ready');
  expect(screen.getByText('Your note').parent!.parent).toHaveTextContent(/Less miso/);
});

test('closing the sheet asks before it discards a typed note', async () => {
  const { fakes } = await renderPlan({ path: `/recipe/${RECIPE_ID}` });
  await pressControl('button', 'Rate it or add a note');
  await userEvent.paste(await screen.findByLabelText('Note for next time'), 'Less miso');
  await pressControl('button', 'Close');
  expect(fakes.dialogPresenter.getDialog()?.title).toBe('Discard your changes?');
});
