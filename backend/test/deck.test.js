import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { ok } from './support/client.js';
import { swipeOn } from './support/members.js';
import { town } from './support/town.js';
import { onBothEngines } from './support/world.js';

const summary = ({ state, shown }) => [state, shown];

onBothEngines('the deck', { now: '2027-01-06T12:00:00Z' }, (world) => {
  const passNext = async ({ viewer, dealt }) => {
    const person = await dealt();
    return { person, swipe: await ok(swipeOn(viewer, person.id, 'pass')) };
  };

  test("a card holds the allowed fields, this mode's intentions and a distance band", async () => {
    const { viewer, others, deck } = await town(world, 1);
    await ok(viewer.put('/location', { lat: 45.52, lng: -122.68 }));
    await ok(others[0].put('/location', { lat: 45.6, lng: -122.68 }));
    const { card } = await deck('friendship');
    const allowed = `id displayName age gender genderLabel bio heightCm state distanceBand intentions lifestyle photos voiceUrl voiceSeconds pronouns causes answers`;
    assert.deepEqual(Object.keys(card).sort(), allowed.split(' ').sort());
    assert.deepEqual(
      [card.intentions, card.distanceBand, card.age],
      [['close_friends'], '<10', 32],
    );
    assert.equal((await world.visitor.get(card.photos[0].url)).status, 200);
  });

  test('twenty parallel requests spend one card', async () => {
    const { deck } = await town(world, 6);
    const answers = await Promise.all(Array.from({ length: 20 }, () => deck()));
    assert.equal(new Set(answers.map(({ card }) => card.id)).size, 1);
    assert.deepEqual(summary(await deck()), ['card', 1]);
  });

  test('ten members whose filters all exclude the viewer make an empty deck, at no cost', async () => {
    const { others, deck } = await town(world, 10);
    for (const other of others) await ok(other.put('/filters?mode=dating', { genders: ['man'] }));
    assert.deepEqual(summary(await deck()), ['empty', 0]);
    world.clock.advance(HOUR);
    await ok(others[3].put('/filters?mode=dating', {}));
    assert.equal((await deck()).card.id, others[3].id);
  });

  test('a passed and a blocked card stay gone after a restart, and both stay counted', async () => {
    const place = await town(world, 3);
    await ok(place.viewer.patch('/profile', { dailyLimit: 3 }));
    const { person: first } = await passNext(place);
    const second = await place.dealt();
    await ok(place.viewer.post('/blocks', { userId: second.id }));
    await world.restart();
    const { person: third } = await passNext(place);
    assert.equal(new Set([first, second, third]).size, 3);
    assert.deepEqual(summary(await place.deck()), ['limit', 3]);
  });

  test('raising the limit deals more at once, lowering it ends the day, and modes count apart', async () => {
    const place = await town(world, 4);
    const limit = (dailyLimit) => ok(place.viewer.patch('/profile', { dailyLimit }));
    await limit(1);
    await passNext(place);
    assert.deepEqual(summary(await place.deck()), ['limit', 1]);
    assert.deepEqual(summary(await place.deck('friendship')), ['card', 1]);
    await limit(3);
    const inHand = await place.dealt();
    await limit(1);
    assert.deepEqual(summary(await place.deck()), ['limit', 2]);
    world.clock.advance(DAY);
    assert.equal(await place.dealt(), inHand);
    assert.deepEqual(summary(await place.deck()), ['card', 1]);
  });

  test('moving east does not end the day early, and moving west does not give the same date twice', async () => {
    const place = await town(world, 3);
    const move = (timeZone) => ok(place.viewer.patch('/profile', { timeZone, dailyLimit: 1 }));
    world.clock.set('2027-01-20T12:00:00Z');
    await move('UTC');
    await passNext(place);
    await move('Pacific/Kiritimati');
    assert.deepEqual(
      [(await place.deck()).state, (await place.deck()).resetsAt],
      ['limit', '2027-01-21T00:00:00.000Z'],
    );
    await move('America/New_York');
    world.clock.set('2027-01-21T04:59:00Z');
    assert.equal((await place.deck()).state, 'limit');
    world.clock.set('2027-01-21T05:00:00Z');
    assert.deepEqual(summary(await place.deck()), ['card', 1]);
  });

  test('an undone pass comes first and counts again, then likers alternate with others', async () => {
    const place = await town(world, 6);
    const { person: passed, swipe } = await passNext(place);
    const likers = place.others.filter((other) => other !== passed).slice(0, 3);
    for (const liker of likers) await world.like(liker, place.viewer);
    assert.equal((await ok(place.viewer.get('/passes?mode=dating'))).items[0].id, swipe.id);
    await ok(place.viewer.post(`/swipes/${swipe.id}/undo`));
    assert.deepEqual((await ok(place.viewer.get('/passes?mode=dating'))).items, []);

    assert.equal((await passNext(place)).person, passed);
    const order = [];
    for (let i = 0; i < 3; i++) order.push(likers.includes((await passNext(place)).person));
    assert.deepEqual(order, [true, false, true]);
    assert.deepEqual(summary(await place.deck()), ['limit', 5]);
  });

  test('a distance limit reaches across the date line, and without a position means the same state', async () => {
    const { viewer, others, filter, deck, state } = await town(world, 1);
    const [other] = others;
    await ok(viewer.put('/location', { lat: -16.8, lng: 179.98 }));
    await ok(other.patch('/profile', { heightCm: 229 }));
    const meets = async (distanceKm) => {
      await filter({ distanceKm, states: [], heightMin: 229 });
      return (await deck()).state === 'card';
    };
    assert.equal(await meets(5), true);
    await ok(other.patch('/profile', { state: state === 'WY' ? 'WI' : 'WY' }));
    assert.equal(await meets(5), false);
    await ok(other.put('/location', { lat: -16.8, lng: -179.95 }));
    assert.deepEqual([await meets(5), await meets(6)], [false, true]);
  });

  test('the deck asks for its mode first, then for a photo, and opens on approval', async () => {
    const member = await world.member({ photo: false, modes: { dating: false, friendship: true } });
    const state = async (mode) => (await ok(member.get(`/deck?mode=${mode}`))).state;
    assert.deepEqual(
      [await state('dating'), await state('friendship')],
      ['mode_off', 'photo_needed'],
    );
    await world.addPhoto(member);
    assert.equal(await state('friendship'), 'card');
  });

  test('default filters exclude no one, also past 99', async () => {
    const { dealt, others } = await town(world, 1, {
      birthDate: '1920-01-01',
      lifestyle: [],
      intentions: [],
    });
    assert.equal(await dealt(), others[0]);
  });
});
