import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@left-leaning-dating/rules';
import { translatorFor } from '../app/languages.js';
import { postToMatch } from '../app/services/chats/messages.js';
import { clientOf, ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { onBothEngines } from './support/world.js';

const FAREWELL_TEXT = translatorFor('en')('chats.farewell.text');

const texts = ({ items }) => items.map(({ text }) => text);
const numbered = (from, to) => Array.from({ length: to - from }, (_, i) => `m${from + i}`);

onBothEngines('a conversation', {}, (world) => {
  test('a message is stored, acknowledged, and reaches every device of both', async () => {
    const { a, b, matchId } = await couple(world);
    const tablet = await clientOf(world.url, (await world.signIn(a.email)).token).socket();
    const { message } = await a.say('  <b>Hi</b> 👋 https://example.org\n');
    assert.deepEqual(
      [message.text, message.seq, message.kind],
      ['<b>Hi</b> 👋 https://example.org', 1, 'text'],
    );
    for (const socket of [a.link, b.link, tablet])
      assert.deepEqual((await socket.next('message.new')).message, message);
    assert.deepEqual((await b.link.next(({ payload }) => payload?.kind === 'message')).payload, {
      kind: 'message',
      matchId,
    });
    assert.deepEqual((await b.history()).items, [message]);
  });

  test('blank and overlong messages are refused, and attachments are dropped', async () => {
    const { a, b } = await couple(world);
    for (const text of ['', ' \n\t', '\u200b', 'x'.repeat(1001), undefined, 7]) {
      assert.deepEqual(Object.keys((await a.say(text)).error.fields), ['text']);
    }
    assert.equal((await b.match()).state, 'unstarted');
    const { message } = await a.say('\u0001'.repeat(999) + 'x', {
      attachment: 'https://example.org/a.png',
    });
    assert.equal('attachment' in message, false);
  });

  test('sending again gives the first result, in parallel and after the match has closed', async () => {
    const { a, b, matchId } = await couple(world);
    const frame = { type: 'message.send', clientId: 'again', matchId, text: 'Once' };
    const sockets = await Promise.all([a.socket(), a.socket(), a.socket()]);
    const answers = await Promise.all(sockets.map((socket) => socket.ask(frame)));
    await b.say(undefined, { kind: 'farewell' });
    for (const answer of [...answers, await a.link.ask(frame)])
      assert.deepEqual(answer, answers[0]);
    assert.deepEqual(
      (await a.history()).items.map(({ seq, text }) => [seq, text]),
      [
        [1, 'Once'],
        [2, FAREWELL_TEXT],
      ],
    );
  });

  test('messages sent by both at once get one order with no gaps, and history pages both ways', async () => {
    const { a, b } = await couple(world);
    await Promise.all([
      ...numbered(0, 60).map((text) => a.say(text)),
      ...numbered(60, 120).map((text) => b.say(text)),
    ]);
    const walk = async (query) => {
      const page = await a.history(query);
      return [page.items, ...(page.next ? await walk(`?cursor=${page.next}`) : [])];
    };
    const all = (await walk('')).reverse().flat();
    assert.deepEqual(
      all.map(({ seq }) => seq),
      Array.from({ length: 120 }, (_, i) => i + 1),
    );
    assert.deepEqual(
      texts({ items: all.filter(({ senderId }) => senderId === a.id) }),
      numbered(0, 60),
    );
    assert.deepEqual((await walk(`?after=${all[4].id}`)).flat(), all.slice(5));
    assert.deepEqual((await a.history(`?before=${all[3].id}`)).items, all.slice(0, 3));
  });

  test('messages that share a transaction each get their own answer', async () => {
    const [open, quoted, closed, ending] = await Promise.all([1, 2, 3, 4].map(() => couple(world)));
    await closed.b.say(undefined, { kind: 'farewell' });
    const { message: earlier } = await ending.b.say('Earlier');
    const post = (member, { matchId }, draft) =>
      postToMatch(world.ctx, member.id, { clientId: 'same', matchId, ...draft }).then(
        ({ seq, text }) => [seq, text],
        ({ code }) => code,
      );
    const tricky = '{"a\\b", NULL} \' ';
    const answers = await Promise.all([
      post(open.a, open, { text: 'NULL' }),
      post(closed.a, closed, { text: 'Too late' }),
      post(quoted.a, quoted, { text: tricky }),
      post(closed.b, { matchId: 'none' }, { text: 'Nowhere' }),
      post(open.b, open, { text: '007' }),
      post(ending.b, ending, { clientId: earlier.clientId, text: 'Again' }),
      post(ending.a, ending, { kind: 'farewell' }),
    ]);
    assert.deepEqual(answers, [
      [1, 'NULL'],
      'match_closed',
      [1, tricky],
      'not_found',
      [2, '007'],
      [1, 'Earlier'],
      [2, FAREWELL_TEXT],
    ]);
    assert.deepEqual(texts(await open.a.history()), ['NULL', '007']);
    assert.deepEqual(texts(await quoted.b.history()), [tricky]);
    assert.equal((await quoted.b.link.next('message.new')).message.text, tricky);
    assert.deepEqual(
      [(await quoted.a.match()).state, (await ending.a.match()).state],
      ['active', 'closed'],
    );
  });

  test('a farewell has fixed words, closes the conversation for both, and leaves it readable', async () => {
    const { a, b } = await couple(world);
    const { message } = await a.say('my own words', { kind: 'farewell' });
    assert.deepEqual([message.kind, message.text], ['farewell', FAREWELL_TEXT]);
    for (const member of [a, b]) {
      await member.link.next('match.closed');
      assert.equal((await member.say('Wait')).error.code, 'match_closed');
      assert.equal((await member.match()).state, 'closed');
      assert.deepEqual(texts(await member.history()), [FAREWELL_TEXT]);
    }
  });

  test('a blocked person sees only a closed conversation, and unblocking reopens nothing', async () => {
    const { a, b } = await couple(world);
    await b.say('Hello');
    await b.link.flush();
    const heard = b.link.frames.length;
    await ok(a.post('/blocks', { userId: b.id }));
    await b.link.flush();
    assert.deepEqual(
      b.link.frames.slice(heard).map(({ type }) => type),
      ['match.closed', 'pong'],
    );
    assert.doesNotMatch(JSON.stringify([await b.match(), await b.say('Hello?')]), /block/i);
    await ok(a.delete(`/blocks/${b.id}`));
    assert.equal((await b.say('Hello?')).error.code, 'match_closed');
  });

  test('someone outside the match can neither read nor write it', async () => {
    const { a, matchId } = await couple(world);
    const { message } = await a.say('Private');
    const { a: outsider, matchId: own } = await couple(world);
    for (const path of ['', '/messages'])
      assert.equal(await outcome(outsider.get(`/matches/${matchId}${path}`)), 'not_found');
    assert.equal(
      await outcome(outsider.get(`/matches/${own}/messages?after=${message.id}`)),
      'not_found',
    );
    const report = { targetUserId: a.id, context: 'conversation', refId: matchId, reason: 'other' };
    assert.equal(await outcome(outsider.post('/reports', report)), 'not_found');
    for (const kind of ['text', 'farewell'])
      assert.equal((await outsider.say('Hi', { matchId, kind })).error.code, 'not_found');
    const borrowed = await outsider.say('Mine', { clientId: message.clientId });
    assert.equal(borrowed.message.text, 'Mine');
  });

  test('the list puts unstarted first and closed last, and reading clears the dot', async () => {
    const { a, b, matchId } = await couple(world);
    const [unstarted, closed] = [
      await world.match(a, await world.member()),
      await world.match(a, await world.member()),
    ];
    await b.say('One');
    await b.say('Two');
    await a.say(undefined, { matchId: closed, kind: 'farewell' });
    assert.deepEqual(
      (await ok(a.get('/matches'))).items.map(({ id }) => id),
      [unstarted, matchId, closed],
    );
    const unreadAfter = async (seq) =>
      (await ok(a.post(`/matches/${matchId}/read`, { seq }))) && (await a.match()).unread;
    assert.deepEqual(
      [await unreadAfter(1), await unreadAfter(99), await unreadAfter(0)],
      [true, false, false],
    );
    await b.say('Three');
    assert.deepEqual([(await a.match()).unread, (await b.match()).unread], [true, false]);
  });

  test('the 121st message in a minute is refused, and goes a minute later', async () => {
    const { a } = await couple(world);
    const answers = await Promise.all(numbered(0, 121).map((text) => a.say(text)));
    assert.deepEqual(
      answers.map(({ type }) => type),
      [...Array(120).fill('ack'), 'error'],
    );
    assert.equal(answers[120].error.code, 'rate_limited');
    world.clock.advance(MINUTE);
    assert.equal((await a.say('m120')).type, 'ack');
  });

  async function remindersOf(socket) {
    await world.runJobs();
    await socket.flush();
    return socket.frames.filter(({ payload }) => payload?.kind === 'reminder').length;
  }

  test('three unanswered days bring the tag and one push, and a restart brings no second', async () => {
    const { a, b } = await couple(world);
    await b.say('Hello');
    world.clock.advance(2 * DAY);
    await a.say('Coffee?');
    world.clock.advance(3 * DAY - MINUTE);
    assert.deepEqual([await remindersOf(b.link), (await b.match()).waitingForReply], [0, false]);
    world.clock.advance(MINUTE);
    assert.deepEqual([await remindersOf(b.link), (await b.match()).waitingForReply], [1, true]);
    assert.deepEqual([await remindersOf(a.link), (await a.match()).waitingForReply], [0, false]);
    await world.restart();
    const socket = await b.socket();
    world.clock.advance(5 * DAY);
    assert.equal(await remindersOf(socket), 0);
  });

  test('with notifications off the tag shows without a push, and a closed match gets neither', async () => {
    const [quiet, ended] = [await couple(world), await couple(world)];
    await ok(quiet.b.patch('/profile', { notifications: false }));
    await quiet.a.say('Coffee?');
    await ended.a.say('Coffee?');
    await ended.a.say(undefined, { kind: 'farewell' });
    world.clock.advance(4 * DAY);
    assert.deepEqual(
      [await remindersOf(quiet.b.link), (await quiet.b.match()).waitingForReply],
      [0, true],
    );
    assert.deepEqual(
      [await remindersOf(ended.b.link), (await ended.b.match()).waitingForReply],
      [0, false],
    );
  });
});
