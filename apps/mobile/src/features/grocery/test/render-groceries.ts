import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { renderApp } from '../../../test/render-app.tsx';

/** Renders the app at `path` for a metric user on Tuesday, 2027-03-09, after `mutations`. */
export function renderGroceries(mutations: Mutation[] = [], path = '/groceries') {
  return renderApp({
    path,
    session: { profile: { units: 'metric' } },
    prepare: async ({ client, fakes }) => {
      fakes.clock.setTime(new Date(2027, 2, 9, 12).getTime());
      client.applyMutations(mutations);
      await client.synchronize();
    },
  });
}

export function findCheckbox(name: string | RegExp) {
  return screen.findByRole('checkbox', { name });
}

export function queryCheckbox(name: string | RegExp) {
  return screen.queryByRole('checkbox', { name });
}

export async function submitItem(text: string) {
  const input = await screen.findByLabelText('Add an item');
  await userEvent.type(input, text, { submitEditing: true, skipBlur: true });
}

export async function setSwitch(name: string, value: boolean) {
  // Testing Library's role query does not match Android's native switch.
  const sheet = within(await screen.findByTestId('sheet'));
  await fireEvent(await sheet.findByLabelText(name), 'valueChange', value);
}

export function getAisleHeadings() {
  // The first heading is the screen's title.
  return within(screen.getByTestId('grocery-list')).getAllByRole('heading').slice(1);
}

export function listAisleNames() {
  return getAisleHeadings().map((heading) => heading.props.children);
}
