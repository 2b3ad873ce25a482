import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { CLOSE_CODES, DAY, MINUTE } from '@left-leaning-dating/rules';
import { clientOf, ok, outcome } from '../backend/test/support/client.js';
import { dealEarlier, swipeOn } from '../backend/test/support/members.js';
import { distinctPicture } from '../backend/test/support/pictures.js';
import { freshPostgres, postgresAvailable } from '../backend/test/support/postgres.js';
import { eventually } from '../backend/test/support/programs.js';
import { approvingChecker } from '../backend/test/support/scene.js';
import { startWorld } from '../backend/test/support/world.js';
import { linkTo } from './support/link.js';

const skip = !postgresAvailable() && 'PostgreSQL is not installed';

describe('two nodes on one PostgreSQL', { skip }, () => {
  const limits = { messagesAMinute: 10 };
  let inspections = 0;
  const inspect = (bytes) => ((inspections += 1), approvingChecker.inspect(bytes));
  const gateways = { checker: { ...approvingChecker, inspect } };
  let database, link, east, west;

  before(async () => {
    database = await freshPostgres();
    link = await linkTo(database.url);
    east = await startWorld({ limits, gateways, env: { DATABASE_URL: database.url } });
    west = await startWorld({
      limits,
      gateways,
      env: { ...east.settings, DATABASE_URL: link.url },
    });
  });
  after(async () => {
    await west.stop();
    await east.stop();
    await link.cut();
    await database.drop();
  });

  // Members sign up on the east node.
  const inWest = (member) => ({ ...member, ...clientOf(west.url, member.token) });
  const say = (socket, where, text = 'Hello') =>
    socket.ask({ type: 'message.send', ...where, text });

  async function conversation() {
    const [ana, bo] = await east.members(2);
    const matchId = await east.match(ana, bo);
    return {
      ana,
      bo: inWest(bo),
      matchId,
      anas: await ana.socket(),
      bos: await inWest(bo).socket(),
    };
  }

  test('people on different nodes match and chat', async () => {
    const [ana, bo] = await east.members(2);
    const [anas, bos] = [await ana.socket(), await inWest(bo).socket()];
    await east.like(ana, bo);
    const { match } = await west.like(inWest(bo), ana);
    assert.equal((await anas.next('match.new')).match.id, match.id);
    assert.deepEqual((await anas.next(({ payload }) => payload?.matchId)).payload, {
      kind: 'match',
      matchId: match.id,
    });

    // The longest message, in the widest characters, has to fit a notification between nodes.
    for (const [from, to, text] of [
      [anas, bos, '🌹'.repeat(1000)],
      [bos, anas, `a${'\u0001'.repeat(998)}z`],
    ]) {
      const { message } = await say(from, { matchId: match.id }, text);
      for (const socket of [to, from])
        assert.deepEqual((await socket.next('message.new')).message, message);
    }
  });

  test('both sides of many conversations write at once, and each gets one order with no gap', async () => {
    const talks = await Promise.all(Array.from({ length: 8 }, conversation));
    const talk = async ({ ana, matchId, anas, bos }) => {
      const turns = Array.from({ length: 2 * limits.messagesAMinute }, (_, turn) => turn + 1);
      const acks = await Promise.all(
        turns.map((turn) => say(turn % 2 ? anas : bos, { matchId }, `Turn ${turn}`)),
      );
      const { items } = await ok(ana.get(`/matches/${matchId}/messages`));
      assert.deepEqual(
        items.map(({ seq }) => seq),
        turns,
      );
      for (const { message } of acks) assert.deepEqual(items[message.seq - 1], message);
    };
    await Promise.all(talks.map(talk));
  });

  test('likes at the same instant on different nodes make one match', async () => {
    const [ana, ...others] = await east.members(11);
    for (const other of others) {
      await dealEarlier(east, ana, other, 'dating');
      await dealEarlier(east, other, ana, 'dating');
      const answers = await Promise.all([
        ok(swipeOn(ana, other.id, 'like')),
        ok(swipeOn(inWest(other), ana.id, 'like')),
      ]);
      assert.equal(answers.filter(({ match }) => match).length, 1);
    }
  });

  test('a sign-out closes the socket on the other node', async () => {
    const member = await east.member();
    const socket = await inWest(member).socket();
    await ok(member.post('/auth/signout'));
    assert.equal(await socket.closed, CLOSE_CODES.sessionEnded);
  });

  test('a suspension closes the socket on the other node', async () => {
    const { ana, bo, anas, bos } = await conversation();
    const moderator = await east.member();
    await east.promote(moderator);
    await ok(ana.post('/reports', { targetUserId: bo.id, context: 'card', reason: 'fake' }));
    const [{ id }] = (await ok(moderator.get('/moderation/cases'))).items;
    await ok(
      moderator.post(`/moderation/cases/${id}/decision`, { action: 'suspend', note: 'Fake' }),
    );
    assert.equal(await bos.closed, CLOSE_CODES.suspended);
    await anas.next('match.closed');
  });

  test('a block closes the match, and silences the room, on the other node', async () => {
    const { ana, bo, matchId, anas, bos } = await conversation();
    const bystanders = await (await east.member()).socket();
    const room = { roomId: 'books' };
    for (const socket of [anas, bos, bystanders]) await socket.ask({ type: 'room.join', ...room });
    await ok(ana.post('/blocks', { userId: bo.id }));
    assert.equal((await bos.next('match.closed')).matchId, matchId);
    await say(anas, room, 'From the blocker');
    await say(bystanders, room, 'From a bystander');
    assert.equal((await bos.next('room.message')).message.text, 'From a bystander');
  });

  test("a member's limit is shared by the nodes", async () => {
    const { ana, matchId, anas } = await conversation();
    const sockets = [anas, await inWest(ana).socket()];
    const answers = await Promise.all(
      Array.from({ length: 16 }, (_, at) => say(sockets[at % 2], { matchId })),
    );
    assert.equal(answers.filter(({ type }) => type === 'ack').length, limits.messagesAMinute);
    assert.equal(answers.filter(({ error }) => error?.code === 'rate_limited').length, 6);
  });

  test('each photo is checked once, and its owner hears of it on the other node', async () => {
    const member = await east.member({ photo: false });
    const socket = await inWest(member).socket();
    const picture = await distinctPicture();
    await Promise.all(
      [member, inWest(member), member, inWest(member)].map((client) => ok(client.upload(picture))),
    );
    await Promise.all([east.runJobs(), west.runJobs()]);
    for (let heard = 0; heard < 4; heard += 1)
      assert.equal((await socket.next('photo.status')).photo.status, 'approved');
    assert.equal(inspections, 4);
  });

  test('a reminder goes once, though both nodes look for it', async () => {
    const { matchId, anas, bos } = await conversation();
    await say(anas, { matchId });
    for (const node of [east, west]) node.clock.advance(3 * DAY + MINUTE);
    for (let pass = 0; pass < 2; pass += 1) await Promise.all([east.runJobs(), west.runJobs()]);
    await say(anas, { matchId }, 'After any reminder');
    await bos.next(({ message }) => message?.text === 'After any reminder');
    assert.equal(bos.frames.filter(({ payload }) => payload?.kind === 'reminder').length, 1);
  });

  test("after a node's database link drops, its clients catch up", async () => {
    const { bo, matchId, anas, bos } = await conversation();
    const { message: last } = await say(anas, { matchId }, 'Before');
    await bos.next('message.new');

    await link.cut();
    const code = await bos.closed;
    assert.ok(!Object.values(CLOSE_CODES).includes(code), 'the close invites a reconnect');
    assert.equal(await outcome(west.visitor.get('/health')), 'unavailable');
    const { message: missed } = await say(anas, { matchId }, 'During');
    await link.mend();

    // As the app does: reconnect after any close, then read what came after the last known message.
    await eventually('messages arrive live again', async () => {
      const socket = await bo.socket();
      const { items } = await ok(bo.get(`/matches/${matchId}/messages?after=${last.id}`));
      assert.deepEqual(items[0], missed);
      const { message } = await say(anas, { matchId }, 'After');
      return socket.next((frame) => frame.message?.id === message.id);
    });
  });
});
