import { expect, test } from 'vitest';
import { listMembersLosingAccess, type Household } from './account.ts';

test.each([
  { subscriberIds: [], expectedIds: [] },
  { subscriberIds: ['a'], expectedIds: ['b', 'c'] },
  { subscriberIds: ['b'], expectedIds: ['a'] },
  { subscriberIds: ['a', 'b'], expectedIds: [] },
])(
  'when a leaves and $subscriberIds subscribe, $expectedIds lose access',
  ({ subscriberIds, expectedIds }) => {
    const household = {
      members: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
      subscriberIds,
    } as Household;
    expect(listMembersLosingAccess(household, 'a').map(({ id }) => id)).toEqual(expectedIds);
  },
);
