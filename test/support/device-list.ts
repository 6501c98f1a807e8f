import { selectRecipeResolver } from '@weeknight/client/grocery/select-grocery-list.ts';
import { TestList } from '@weeknight/core/grocery/test/test-list.ts';
import type { TestDevice } from './test-device.ts';

/** Returns a copy of the plan and the list that `device` shows. */
export function readList({ state, clock }: TestDevice) {
  const time = clock.getTime();
  return Object.assign(new TestList(), {
    rows: state.sharedRows,
    resolveRecipe: selectRecipeResolver(state),
    time,
    utcOffsetMs: -new Date(time).getTimezoneOffset() * 60_000,
  });
}

/** Queues on `device` the mutations that `edit` applies to its list. */
export function editList<Result>(device: TestDevice, edit: (list: TestList) => Result) {
  const list = readList(device);
  const result = edit(list);
  device.client.applyMutations(list.appliedMutations);
  return result;
}
