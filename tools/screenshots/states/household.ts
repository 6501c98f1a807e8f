import type { Profile } from '@weeknight/core/account/account.ts';
import type { DevSessionRequest } from '../../../dev/dev-api.ts';
import type { Device } from '../../../test/acceptance/harness/device.ts';
import { captureState } from '../capture-state.ts';
import { pressButtons } from '../support/interactions.ts';

const OWNER: DevSessionRequest = {
  sampleStartDate: true,
  isSubscribed: true,
  profile: { diets: ['pescatarian'] },
};
const UNKNOWN_CODE = 'K7MP3XQA';
const EXTRA_MEMBERS: Partial<Profile>[] = [
  {
    displayName: 'Maximiliana Featherstonehaugh-Okonkwo',
    diets: ['vegan', 'gluten-free'],
    allergens: ['peanut', 'tree-nut', 'sesame'],
  },
  { displayName: 'Dev', diets: ['vegetarian'] },
  { displayName: 'Emi', allergens: ['shellfish'] },
  { displayName: 'Finn' },
  { displayName: 'Gale', diets: ['no-pork'] },
  { displayName: 'Hana' },
];

async function openHousehold(
  device: Device,
  request: DevSessionRequest,
  ...buttonNames: string[]
): Promise<void> {
  await device.signIn(request);
  await device.navigate('/household');
  await pressButtons(device, ...buttonNames);
}

async function createInviteCode({ devApi }: Device): Promise<string> {
  const { account } = await devApi.createSession(OWNER);
  return account.household?.inviteCode ?? UNKNOWN_CODE;
}

async function acceptInvite(device: Device, inviteCode: string): Promise<void> {
  await device.signIn({ profile: { displayName: 'Casey', allergens: ['sesame'] } });
  await device.navigate(`/invite/${inviteCode}`);
  await device.page.getByRole('button', { name: 'Join household' }).click();
}

captureState('household--none', ({ device }) => openHousehold(device, {}));

captureState('household--create', ({ device }) => openHousehold(device, {}, 'Start a household'));

captureState('household--unknown-code', async ({ device }) => {
  await openHousehold(device, {}, 'Join with a code');
  await device.page.getByLabel('Invite code').fill(UNKNOWN_CODE);
  await device.page.getByRole('button', { name: 'Join household' }).click();
  await device.page.getByRole('alert').waitFor();
});

captureState('household--owner', ({ device }) => openHousehold(device, OWNER));

captureState('household--rename', ({ device }) => openHousehold(device, OWNER, 'Rename household'));

captureState('household--manage-member', ({ device }) => openHousehold(device, OWNER, 'Blair'));

captureState('household--remove-member', ({ device }) =>
  openHousehold(device, OWNER, 'Blair', 'Remove from household'),
);

captureState('household--make-owner', ({ device }) =>
  openHousehold(device, OWNER, 'Blair', 'Make owner'),
);

captureState('household--leave', async ({ device }) => {
  await acceptInvite(device, await createInviteCode(device));
  await pressButtons(device, 'See this week');
  await device.navigate('/household');
  await pressButtons(device, 'Leave household');
});

captureState('household--member-missing', async ({ device }) => {
  await openHousehold(device, OWNER);
  await device.navigate('/household-member?memberId=removed');
  await device.page.getByText('No longer a member').waitFor();
});

captureState('household--member', async ({ device }) => {
  await acceptInvite(device, await createInviteCode(device));
  await device.page.getByRole('button', { name: 'See this week' }).click();
  await device.navigate('/household');
});

captureState('household--full', async ({ device }) => {
  const { household } = await device.signIn(OWNER);
  for (const profile of EXTRA_MEMBERS) {
    const { token } = await device.devApi.createSession({ profile });
    await device.page.request.post(`${process.env.API_URL}/v1/household/join`, {
      headers: { authorization: `Bearer ${token}` },
      data: {
        inviteCode: household?.inviteCode,
        includesListAndPlan: false,
        localTime: '2027-03-01T18:00:00',
      },
    });
  }
  await device.navigate('/household');
  await device.page.getByRole('button', { name: 'Maximiliana' }).scrollIntoViewIfNeeded();
});

captureState('household--subscriber-left', async ({ device }) => {
  const { household } = await device.signIn({ sampleStartDate: true });
  await device.navigate('/household');
  const { token } = await device.devApi.createSession({
    isSubscribed: true,
    profile: { displayName: 'Casey' },
  });
  const options = {
    headers: { authorization: `Bearer ${token}` },
    data: {
      inviteCode: household?.inviteCode,
      includesListAndPlan: false,
      localTime: '2027-03-01T18:00:00',
    },
  };
  await device.page.request.post(`${process.env.API_URL}/v1/household/join`, options);
  await device.page.getByText('thanks to Casey').waitFor();
  await device.page.request.post(`${process.env.API_URL}/v1/household/leave`, options);
  await device.page.getByRole('alertdialog').waitFor();
});

captureState('household--offline', async ({ device }) => {
  await openHousehold(device, OWNER);
  await device.setOnline(false);
});

captureState('invite--signed-out', ({ device }) => device.launch(`/invite/${UNKNOWN_CODE}`));

captureState('invite--open', async ({ device }) => {
  await device.signIn();
  await device.navigate(`/invite/${UNKNOWN_CODE}`);
});

captureState('invite--rejected', async ({ device }) => {
  await acceptInvite(device, UNKNOWN_CODE);
  await device.page.getByRole('alert').waitFor();
});

captureState('invite--joined', async ({ device }) => {
  await acceptInvite(device, await createInviteCode(device));
  await device.page.getByText('You’re in Our kitchen').waitFor();
});

captureState('invite--other-household', async ({ device }) => {
  await device.signIn(OWNER);
  await device.navigate(`/invite/${UNKNOWN_CODE}`);
});

captureState('invite--incomplete', ({ device }) => device.navigate('/invite/K7M'));
