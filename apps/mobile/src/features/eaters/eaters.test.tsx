import { screen, userEvent } from '@testing-library/react-native';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { pressControl } from '../../test/press-control.ts';
import { listUncheckedItems } from '../plan/test/plan-groceries.ts';
import { buildAddMutation, TODAY, TOMORROW } from '../plan/test/plan-scenario.ts';
import { renderPlan } from '../plan/test/render-plan.ts';

const RECIPE_ID = 'kung-pao-chicken';
const RECIPE_PATH = `/recipe/${RECIPE_ID}`;
const SOY_SAUCE_PATTERN = /tamari|soy sauce/;

function buildEaterMutations(changes: Partial<Mutation<'updateEater'>> = {}): Mutation[] {
  return [
    { type: 'addEater', id: 'mia', displayName: 'Mia' },
    { ...changes, type: 'updateEater', id: 'mia' },
  ];
}

const GLUTEN_FREE_EATER = buildEaterMutations({
  dietChanges: { added: ['gluten-free'], removed: [] },
});
const ALLERGIC_EATER = buildEaterMutations({ allergenChanges: { added: ['peanut'], removed: [] } });

describe('the editor', () => {
  test('saves a searched food under its canonical name', async () => {
    await renderPlan({ path: '/eaters', mutations: buildEaterMutations() });
    await pressControl('button', /^(\w )?Mia/);

    await userEvent.paste(await screen.findByLabelText('Find a food'), 'courgette');
    await pressControl('checkbox', 'Zucchini');
    await pressControl('button', 'Save');

    expect(await screen.findByText('No zucchini')).toBeOnTheScreen();
  });

  test('rejects a blank name', async () => {
    await renderPlan({ path: '/eater' });

    await pressControl('button', 'Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test.each([
    ['a new eater', '/eater'],
    ['a renamed eater', '/eater?eaterId=theo'],
  ])('rejects another eater’s name for %s', async (_description, path) => {
    const secondEater: Mutation = { type: 'addEater', id: 'theo', displayName: 'Theo' };
    await renderPlan({ path, mutations: [...ALLERGIC_EATER, secondEater] });

    await userEvent.paste(await screen.findByLabelText('Name'), 'mia ');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'There’s already someone named Mia. Add an initial or use a nickname.',
    );
  });

  test('offers to undo a removal', async () => {
    await renderPlan({ path: '/eaters', mutations: ALLERGIC_EATER });
    await pressControl('button', /^(\w )?Mia/);
    await pressControl('button', 'Remove Mia');

    await pressControl('button', 'Undo');

    expect(await screen.findByText('Avoids peanuts')).toBeOnTheScreen();
  });
});

describe('an adapted recipe', () => {
  test('says what changed and for whom', async () => {
    await renderPlan({ path: RECIPE_PATH, mutations: GLUTEN_FREE_EATER });

    expect(
      await screen.findByText('Adapted for Mia: tamari instead of soy sauce.'),
    ).toBeOnTheScreen();
  });

  test('puts the substitute on the list when it is planned', async () => {
    const app = await renderPlan({ path: RECIPE_PATH, mutations: GLUTEN_FREE_EATER });

    await pressControl('button', 'Add to plan');
    await pressControl('button', /^Add to to/);

    expect(listUncheckedItems(app, SOY_SAUCE_PATTERN)).toMatchObject([{ name: 'tamari' }]);
  });

  test('is planned as written after "Show original"', async () => {
    const app = await renderPlan({ path: RECIPE_PATH, mutations: GLUTEN_FREE_EATER });
    await pressControl('button', 'Show original');

    await pressControl('button', 'Add to plan');
    await pressControl('button', /anyway$/);

    expect(listUncheckedItems(app, SOY_SAUCE_PATTERN)).toMatchObject([{ name: 'soy sauce' }]);
  });

  test('is cooked with the substitute', async () => {
    await renderPlan({ path: RECIPE_PATH, mutations: GLUTEN_FREE_EATER });

    await pressControl('button', 'Start cooking');

    expect(await screen.findByRole('checkbox', { name: /tamari/ })).toBeOnTheScreen();
  });
});

describe('an entry that was planned before an eater changed', () => {
  test('warns in Coming up, as do its leftovers', async () => {
    const leftovers = buildAddMutation('2027-01-14', RECIPE_ID, { kind: 'leftovers' });
    await renderPlan({
      mutations: [buildAddMutation(TOMORROW, RECIPE_ID), leftovers, ...ALLERGIC_EATER],
    });

    expect(await screen.findAllByText('Not for Mia: roasted peanuts')).toHaveLength(2);
  });

  test('warns in its sheet', async () => {
    await renderPlan({ mutations: [buildAddMutation(TOMORROW, RECIPE_ID), ...ALLERGIC_EATER] });

    await pressControl('button', 'Edit Kung Pao Chicken');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Mia avoids peanuts: this has roasted peanuts.',
    );
  });

  test('can be adapted from Home', async () => {
    const app = await renderPlan({
      mutations: [buildAddMutation(TODAY, RECIPE_ID), ...GLUTEN_FREE_EATER],
    });

    await pressControl('button', 'Adapt it');

    expect(listUncheckedItems(app, SOY_SAUCE_PATTERN)).toMatchObject([{ name: 'tamari' }]);
  });

  test('can be adapted together with the others', async () => {
    const entries = [buildAddMutation(TODAY, RECIPE_ID), buildAddMutation(TOMORROW, 'gyudon')];
    const app = await renderPlan({
      path: '/eaters',
      mutations: [...entries, ...GLUTEN_FREE_EATER],
    });

    await pressControl('button', 'Adapt 2 dinners');

    expect(listUncheckedItems(app, SOY_SAUCE_PATTERN)).toMatchObject([{ name: 'tamari' }]);
  });
});
