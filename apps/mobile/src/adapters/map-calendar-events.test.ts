import { mapEventsToBusyIntervals } from './map-calendar-events.ts';

const CALENDARS = [{ id: 'work', ownerAccount: 'alex@example.com' }];

function mapEvent(overrides = {}) {
  const event = {
    calendarId: 'work',
    title: 'Oncology appointment',
    location: '12 Harbor Street',
    notes: 'Bring the referral',
    startDate: '2027-01-19T17:00:00.000Z',
    endDate: '2027-01-19T19:00:00.000Z',
    allDay: false,
    availability: 'busy',
    status: 'confirmed',
    getAttendees: async () => [{ name: 'Blair', email: 'blair@example.com', status: 'accepted' }],
    ...overrides,
  };
  return mapEventsToBusyIntervals([event], CALENDARS);
}

test('returns the times of an event without its title, location, notes or attendees', async () => {
  expect(await mapEvent()).toStrictEqual([
    { startTime: Date.parse('2027-01-19T17:00Z'), endTime: Date.parse('2027-01-19T19:00Z') },
  ]);
});

test.each([
  { allDay: true },
  { availability: 'free' },
  { status: 'cancelled' },
  { status: 'canceled' },
])('omits an event with %j', async (overrides) => {
  expect(await mapEvent(overrides)).toEqual([]);
});

test.each(['tentative', 'unavailable', 'notSupported', null])(
  'keeps an event with availability %s',
  async (availability) => {
    expect(await mapEvent({ availability })).toHaveLength(1);
  },
);

test.each([{ isCurrentUser: true }, { email: 'Alex@example.com' }])(
  'omits an event declined by the attendee with %j',
  async (attendee) => {
    expect(
      await mapEvent({ getAttendees: async () => [{ ...attendee, status: 'declined' }] }),
    ).toEqual([]);
  },
);

test('keeps an event that another attendee declined', async () => {
  const getAttendees = async () => [{ email: 'blair@example.com', status: 'declined' }];
  expect(await mapEvent({ getAttendees })).toHaveLength(1);
});
