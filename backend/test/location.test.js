import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { pass, unseenKinds } from './support/notifications.js';
import { tablesHolding } from './support/tables.js';
import { town } from './support/town.js';
import { onBothEngines } from './support/world.js';

/** That many hundredths of a degree north of one place: about a kilometre each. */
const north = (cells) => ({ lat: 45 + cells / 100, lng: -122.68 });

const goTo = (member, cells) => ok(member.put('/location', north(cells)));

const bandOf = async (viewer, person, mode = 'dating') =>
  (await ok(viewer.get(`/people/${person.id}?mode=${mode}`))).distanceBand;

onBothEngines('the location rules', { frozen: true }, (world) => {
  test('a move ends the bands with everyone shown before it, both ways and in both modes', async () => {
    const { viewer, others, dealt, state } = await town(world, 1);
    const [person] = others;
    await goTo(person, 0);
    await dealt();
    await goTo(viewer, 7);
    await goTo(viewer, 7.2);
    await ok(viewer.delete('/location'));
    await goTo(viewer, 7);
    await world.like(viewer, person, 'friendship');
    assert.deepEqual(
      [await bandOf(viewer, person), await bandOf(person, viewer, 'friendship')],
      ['<10', '<10'],
    );

    const [liker, regretful, later] = await world.members(3, { state });
    for (const member of [liker, regretful, later]) await goTo(member, 0);
    await world.like(liker, viewer);
    const like = await world.like(regretful, viewer, 'friendship');
    await ok(regretful.post(`/swipes/${like.id}/withdraw`));
    await ok(viewer.delete('/location'));
    await goTo(viewer, 2);
    for (const member of [regretful, later]) await world.like(member, viewer);

    const bands = [person, liker, regretful, later].map((member) => bandOf(viewer, member));
    assert.deepEqual(await Promise.all(bands), [null, null, null, '<5']);
    assert.equal(await bandOf(person, viewer, 'friendship'), null);
  });

  test('after a move, a limit is met by the same state alone, however far', async () => {
    const { viewer, others, filter, deck } = await town(world, 1);
    await Promise.all([goTo(others[0], 0), goTo(viewer, 1)]);
    await deck('friendship');
    await goTo(viewer, 900);
    await filter({ distanceKm: 5 });
    const { card } = await deck();
    assert.deepEqual([card.id, card.distanceBand], [others[0].id, null]);
  });

  test('the filter to widen cannot be used to measure someone who was never dealt', async () => {
    const { viewer, others, filter, deck } = await town(world, 1);
    await Promise.all([goTo(others[0], 0), goTo(viewer, 1)]);
    await filter({ distanceKm: 5, heightMin: 229 });
    assert.deepEqual((await deck()).widen, ['height']);
    await goTo(viewer, 20);
    assert.deepEqual((await deck()).widen, ['height']);
  });

  test('3 moves a day and 10 in 30 days; turning off always works and leaves no coordinates', async () => {
    const member = await world.member({ hidden: true });
    let cells = 0;
    const move = () => outcome(member.put('/location', { lat: 10 + ++cells / 100, lng: 77.77 }));
    const moves = async (count) => {
      const got = [];
      while (got.length < count) got.push(await move());
      return got.filter((code) => code === 'ok').length;
    };
    assert.equal(await moves(5), 4);
    await ok(member.delete('/location'));
    assert.deepEqual(await tablesHolding(world.ctx, '77.77'), []);
    world.clock.advance(23 * HOUR);
    assert.equal(await move(), 'rate_limited');
    for (const allowed of [3, 3, 1, 0]) {
      world.clock.advance(DAY);
      assert.equal(await moves(4), allowed);
    }
    const { error } = (await member.put('/location', north(0))).body;
    assert.match(error.message, /10 times in 30 days. Try again in 26 days/);
    world.clock.advance(error.retryAfter * 1000);
    assert.equal(await move(), 'ok');
  });

  test('a distance limit is rounded up, and one above 1,000 km is none', async () => {
    const member = await world.member({ hidden: true });
    await goTo(member, 0);
    const saved = async (distanceKm) => {
      const { body } = await member.put('/filters?mode=dating', { distanceKm });
      return body.error?.code ?? body.distanceKm;
    };
    const given = [0.5, 5, 6, 800, 1000, 1001, 0];
    assert.deepEqual(await Promise.all(given.map(saved)), [5, 5, 10, 1000, 1000, null, 'invalid']);
  });

  test('news of someone within a distance counts as being shown them', async () => {
    const person = await world.member({ state: 'ID', heightCm: 229 });
    const viewer = await world.member();
    await ok(person.patch('/profile', { hidden: true }));
    await goTo(person, 0);
    await goTo(viewer, 3);
    await ok(viewer.put('/filters?mode=dating', { distanceKm: 5, heightMin: 229 }));
    assert.equal((await ok(viewer.get('/deck?mode=dating'))).state, 'empty');
    await ok(person.patch('/profile', { hidden: false }));
    await pass(world, HOUR);
    assert.deepEqual(await unseenKinds(viewer), ['new_people']);

    await goTo(viewer, -3);
    await pass(world, HOUR);
    assert.deepEqual(await unseenKinds(viewer), []);
  });
});
