// The random steps of a history of the deck.
import { DAY, GENDERS, HOUR, MINUTE, MODES } from '@left-leaning-dating/rules';
import fc from 'fast-check';

export const MEMBERS = 18;

const { constantFrom: oneOf, subarray: someOf, record } = fc;
const STATES = ['OR', 'WY'];
const TAGS = ['books', 'vegan', 'spiritual'];
const rarely = (value, usually) =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(usually) }, { weight: 1, arbitrary: value });

const zone = oneOf(
  'America/New_York',
  'America/Havana',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
);
const facts = record({
  gender: oneOf(...GENDERS),
  state: oneOf(...STATES),
  heightCm: oneOf(160, 170, 180),
  lifestyle: someOf(TAGS),
  intentions: someOf(['casual', 'still_deciding', 'organizing', 'new_in_town']),
  modes: rarely(oneOf({ dating: true, friendship: false }, { dating: false, friendship: true }), {
    dating: true,
    friendship: true,
  }),
});

export const step = record({
  action: oneOf(
    ...`look swipe swipe swipe swipe swipe swipe swipe talk talk talk undo undo answerLike withdraw block unblock hide unhide edit
    settings travel filter filter move move photo leave wait wait`.split(/\s+/),
  ),
  who: fc.nat(MEMBERS - 1),
  pick: fc.nat(999),
  mode: oneOf(...MODES),
  like: fc.boolean(),
  facts,
  zone,
  settings: record({ dailyLimit: oneOf(1, 3, 5), hidden: rarely(fc.constant(true), false) }),
  position: fc.option(
    record({ lat: oneOf(45.49, 45.52, 45.9), lng: oneOf(-122.51, -122.45, -121.9) }),
  ),
  filters: record({
    genders: rarely(someOf(GENDERS), []),
    ageMin: oneOf(18, 18, 30),
    ageMax: oneOf(99, 99, 30),
    heightMin: rarely(fc.constant(170), null),
    heightMax: rarely(fc.constant(170), null),
    distanceKm: oneOf(null, null, 7, 50),
    states: rarely(someOf(STATES), []),
    lifestyle: rarely(someOf(TAGS), []),
    intentions: rarely(someOf(['casual', 'organizing']), []),
  }),
  wait: oneOf(MINUTE, HOUR, 5 * HOUR, 13 * HOUR, DAY, 4 * DAY),
  absence: oneOf(5 * DAY, 12 * DAY, 20 * DAY, 36 * DAY),
});
