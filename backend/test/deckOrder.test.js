import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { ok } from './support/client.js';
import { dealEarlier, swipeOn } from './support/members.js';
import { town } from './support/town.js';
import { onBothEngines } from './support/world.js';

const visit = (member) => ok(member.get('/account'));

onBothEngines('the order of the deck', { now: '2027-01-06T12:00:00Z', frozen: true }, (world) => {
  const passOn = async (viewer, person) => {
    await dealEarlier(world, viewer, person, 'dating');
    return ok(swipeOn(viewer, person.id, 'pass'));
  };

  test('a profile rests after 30 days, keeps its likes, and wakes on a visit but not on a check', async () => {
    const { viewer, others, deck } = await town(world, 1);
    const [away] = others;
    await world.like(away, viewer, 'friendship');
    world.clock.advance(31 * DAY);
    await ok(away.get('/notifications'));
    assert.deepEqual([(await deck()).state, (await deck('friendship')).state], ['empty', 'empty']);
    assert.equal((await ok(viewer.get('/likes?mode=friendship'))).items[0].id, away.id);

    world.clock.advance(HOUR);
    const rested = async () => (await ok(away.get('/deck?mode=dating'))).rested;
    assert.equal(await rested(), true);
    assert.equal((await deck()).card.id, away.id);
    world.clock.advance(DAY);
    assert.equal(await rested(), false);
  });

  test('presence is a day, written once, also for a frame on a socket that stayed open', async () => {
    const member = await world.member({ hidden: true });
    const stored = () => world.ctx.db.all`select u.seen_day, r.turn
      from users u join deck_rows r on r.user_id = u.id where u.id = ${member.id}`;
    const [socket, before] = [await member.socket(), await stored()];
    world.clock.advance(HOUR);
    await visit(member);
    world.clock.advance(DAY);
    await socket.flush();
    assert.deepEqual(await stored(), before);
    await socket.ask({ type: 'room.join', roomId: 'books' });
    assert.equal((await stored())[0].seenDay, before[0].seenDay + 1);
    await socket.close();
  });

  test('a small state is shown in strict turns', async () => {
    const { state, others } = await town(world, 6, { heightCm: 200 });
    const showings = new Map(others.map(({ id }) => [id, 0]));
    for (const viewer of await world.members(12, { state, hidden: true })) {
      await ok(viewer.put('/filters?mode=dating', { states: [state], heightMin: 200 }));
      const { id } = (await ok(viewer.get('/deck?mode=dating'))).card;
      showings.set(id, showings.get(id) + 1);
    }
    assert.deepEqual([...showings.values()], [2, 2, 2, 2, 2, 2]);
  });

  test('no answer differs for someone who passed the viewer, or was here at another time', async () => {
    const { viewer, others } = await town(world, 3, { displayName: 'Twin' });
    const likes = [];
    for (const other of others) likes.push(await world.like(viewer, other));
    const socket = await viewer.socket();
    await passOn(others[0], viewer);
    world.clock.advance(40 * DAY);
    await visit(others[1]);
    await socket.flush();
    assert.deepEqual(
      socket.frames.map(({ type }) => type),
      ['ready', 'pong'],
    );

    const { items } = await ok(viewer.get('/likes/sent?mode=dating'));
    const stories = [];
    for (const [at, { id }] of others.entries()) {
      const story = [
        items.find(({ person }) => person.id === id),
        await viewer.get(`/people/${id}?mode=dating`),
        await viewer.post(`/swipes/${likes[at].id}/withdraw`),
        await viewer.post(`/swipes/${likes[at].id}/undo`),
      ];
      stories.push(
        JSON.stringify(story, (key, value) => (/^(id|url|photoUrl)$/.test(key) ? 1 : value)),
      );
    }
    assert.match(stories[0], /Twin.*Twin.*"outsideFilters":false/);
    assert.equal(new Set(stories).size, 1);
    await socket.close();
  });

  test('someone who hides from the viewer is as absent as someone who never joined', async () => {
    const { viewer, others, filter, deck } = await town(world, 1);
    await filter({ heightMin: 229 });
    await world.like(others[0], viewer);
    assert.deepEqual((await deck()).widen, ['height']);
    await ok(others[0].post('/hidden-from', { email: viewer.email }));
    assert.deepEqual([(await deck()).widen, (await deck('friendship')).state], [[], 'empty']);
    assert.deepEqual((await ok(viewer.get('/likes?mode=dating'))).items, []);
  });

  test('a birthday counts at once, and a request leaves the backlog of them to the job', async () => {
    const tomorrow = new Date(world.clock.now() + DAY).toISOString();
    const birthDate = `${tomorrow.slice(0, 4) - 40}${tomorrow.slice(4, 10)}`;
    const { others, filter, deck } = await town(world, 1, { birthDate });
    await world.app.jobs.stop();
    await filter({ ageMin: 40, ageMax: 40 });
    world.clock.advance(HOUR);
    assert.equal((await deck()).state, 'empty');
    world.clock.advance(DAY);
    assert.equal((await deck()).card.age, 40);
    const row = await world.ctx.db.one`select age from deck_rows where user_id = ${others[0].id}`;
    assert.equal(row.age, 39);
    await world.restart();
  });

  test("deleting and joining again, by any spelling, keeps the day's count until midnight", async () => {
    const { state } = await town(world, 2);
    const join = async (email) => {
      const member = await world.member({ email, state, dailyLimit: 1 });
      return { ...member, deck: (mode) => ok(member.get(`/deck?mode=${mode}`)) };
    };
    const first = await join('again@example.org');
    await first.deck('dating');
    await ok(first.delete('/account', { confirm: 'DELETE' }));
    await ok((await join('again+2@example.org')).delete('/account', { confirm: 'DELETE' }));
    const { deck } = await join('again+3@example.org');
    const states = async () => [(await deck('dating')).state, (await deck('friendship')).state];
    assert.deepEqual(await states(), ['limit', 'card']);
    world.clock.advance(DAY);
    assert.deepEqual(await states(), ['card', 'card']);
  });
});
