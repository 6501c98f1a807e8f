import { selectGroceryList } from '@weeknight/client/grocery/select-grocery-list.ts';
import { buildToggleMutations } from '@weeknight/core/grocery/item-actions.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import type { TestApp } from '../../../test/render-app.tsx';

export function getGroceryList({ client, fakes }: TestApp) {
  return selectGroceryList(client.store.getState(), getCalendarDate(fakes.clock.getTime()));
}

export function listUncheckedItems(app: TestApp, namePattern: RegExp) {
  return getGroceryList(app)
    .items.filter(({ checked, name }) => !checked && namePattern.test(name))
    .map(({ name, amount }) => ({ name, quantity: amount?.quantity }));
}

export function checkAllItems(app: TestApp) {
  const rows = app.client.store.getState().sharedRows;
  const now = getLocalDateTime(app.fakes.clock.getTime());
  const list = getGroceryList(app);
  app.client.applyMutations(
    list.items.flatMap((item) => buildToggleMutations(item, { rows, now, list })),
  );
}
