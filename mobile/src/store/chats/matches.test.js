import { waitFor } from '@testing-library/react-native';
import { matchWith, phoneInConversation, queued } from '../../../test/conversation';
import { launchOnLine, openThread, textsIn, whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { chatsApi } from '../api/chats';
import { readOlder } from './history';
import { markRead, selectMatch, selectMatches } from './matches';
import { selectThread, threadLeft } from './threads';

const world = serverForFile({ limits: { messagesAMinute: 10_000 } });

const matchOn = (phone, { matchId }) => selectMatch(phone.store.getState(), matchId);

async function secondDevice(member) {
  const phone = createPhone(world.url, member);
  const line = await launchOnLine(phone);
  await whenLive(phone);
  return { phone, line };
}

test('reading a message is one request, and clears the dot on both devices', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  await ben.say(target, 'Hello');
  const tablet = await secondDevice(ana);
  await waitFor(() => expect(textsIn(tablet.phone, target)).toEqual(['Hello']));
  const before = [line.calls.length, tablet.line.calls.length];

  await ben.say(target, 'Again');
  const marks = () => [phone, tablet.phone].map((it) => matchOn(it, target));
  await waitFor(() => expect(marks()).toMatchObject([{ receivedSeq: 2 }, { receivedSeq: 2 }]));
  await phone.store.dispatch(markRead(target.matchId, 2));
  await waitFor(() => expect(marks()).toMatchObject([{ readSeq: 2 }, { unread: false }]));
  await Promise.all([phone, tablet.phone].map(whenLive));
  const calls = [line, tablet.line].flatMap((it, at) => it.calls.slice(before[at]));
  expect(calls.map(({ path }) => path)).toEqual([`/matches/${target.matchId}/read`]);
});

test('what was read offline is read on the other device too, once back online', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  const tablet = await secondDevice(ana);
  const unread = () => [phone, tablet.phone].map((it) => matchOn(it, target)?.unread);
  await ben.say(target, 'Hello');
  await waitFor(() => expect(unread()).toEqual([true, true]));

  line.cut();
  await phone.store.dispatch(markRead(target.matchId, 1));
  expect(unread()).toEqual([false, true]);
  line.mend();
  await waitFor(() => expect(unread()).toEqual([false, false]));
});

test("1.0.0's rows keep their dot offline, and only the first of its queue counts as tried", async () => {
  const { ben, target, phone, line } = await phoneInConversation(world);
  await ben.say(target, 'Hello');
  await waitFor(() => expect(matchOn(phone, target).unread).toBe(true));
  line.cut();
  const { readSeq: _, receivedSeq: __, ...asStored } = matchOn(phone, target);
  const byId = { [target.matchId]: asStored };
  phone.store.stop();
  phone.rows.set('lld.cache.1.matches', JSON.stringify({ byId, readHere: {}, loaded: true }));
  for (const [queuedAt, text] of ['Refused', 'First', 'Second'].entries()) {
    const refusal = queuedAt === 0 ? { code: 'invalid', message: 'No.' } : undefined;
    const item = { type: 'message', target, text, clientId: text, queuedAt, refusal };
    phone.rows.set(`lld.outbox.${text}`, JSON.stringify(item));
  }

  await launchOnLine(phone, line);
  expect(matchOn(phone, target).unread).toBe(true);
  expect(queued(phone).map(({ status }) => status)).toEqual(['refused', 'failed', 'waiting']);
});

test('a list that was read before an event does not undo it', async () => {
  const { ben, target, phone, line } = await phoneInConversation(world);
  const release = line.holdAnswers(/^\/matches$/);
  phone.setInFront(true);
  await waitFor(() => expect(line.held).toBe(1));
  await ben.say(target, 'Hello');
  const match = () => matchOn(phone, target);
  await waitFor(() => expect(match().state).toBe('active'));

  const states = new Set();
  phone.store.subscribe(() => states.add(`${match().state} ${match().lastMessage?.text}`));
  release();
  await waitFor(() => expect([...states]).toEqual(['active Hello']));
});

test('past the first page, an unread conversation is still known, and an open one still closes', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  line.cut();
  await ben.post('/blocks', { userId: ana.id });
  const cleo = await matchWith(world, ana, 'Cleo');
  await cleo.write('Far down');
  for (let count = 0; count < 50; count++) await world.match(ana, await world.member());
  line.mend();

  const unread = () => selectMatches(phone.store.getState()).filter((match) => match.unread);
  await waitFor(() => expect(unread()).toMatchObject([{ id: cleo.target.matchId }]));
  await waitFor(() => expect(matchOn(phone, target).state).toBe('closed'));
});

test('a removed conversation leaves every device, and a late answer does not bring it back', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  await ben.ask({ type: 'message.send', ...target, kind: 'farewell' });
  const tablet = await secondDevice(ana);
  await waitFor(() => expect(textsIn(tablet.phone, target)).toHaveLength(1));
  await whenLive(phone);
  const release = line.holdAnswers(/^\/matches$/);
  phone.setInFront(true);
  await waitFor(() => expect(line.held).toBe(1));

  await phone.store.dispatch(chatsApi.endpoints.removeMatch.initiate(target.matchId));
  const seen = new Set();
  phone.store.subscribe(() => seen.add(matchOn(phone, target)));
  release();
  await waitFor(() => expect([...seen]).toEqual([undefined]));
  await waitFor(() => expect(matchOn(tablet.phone, target)).toBeUndefined());
  expect([phone, tablet.phone].flatMap((it) => textsIn(it, target))).toEqual([]);
});

test("a stranger's deletion changes their room alone, where a reader keeps all that was loaded", async () => {
  const { ana, ben, target, phone } = await phoneInConversation(world);
  const stranger = await world.member({ displayName: 'Stranger' });
  const [shared, other] = [{ roomId: 'books' }, { roomId: 'food' }];
  const talkers = await Promise.all([1, 2, 3].map(() => world.member()));
  for (const member of [ana, stranger, ...talkers])
    await member.ask({ type: 'room.join', ...shared });
  await stranger.say(shared, 'First');
  for (const member of talkers)
    await member.say(shared, ...Array.from({ length: 18 }, (_, n) => `Line ${n}`));
  await ana.ask({ type: 'room.join', ...other });
  await ana.say(other, 'Soup');
  await ben.say(target, 'Hello');
  await waitFor(() => expect(textsIn(phone, target)).toEqual(['Hello']));
  await openThread(phone, other);
  for (const left of [target, other]) phone.store.dispatch(threadLeft(left));
  await openThread(phone, shared);
  await phone.store.dispatch(readOlder(shared));

  const messages = () => selectThread(phone.store.getState(), shared).messages;
  const lengths = new Set();
  phone.store.subscribe(() => lengths.add(messages().length));
  await stranger.delete('/account', { confirm: 'DELETE' });
  await waitFor(() => expect(messages()[0].senderName).toBe('Deleted user'));
  expect([...lengths]).toEqual([55]);
  expect([textsIn(phone, target), textsIn(phone, other)]).toEqual([['Hello'], ['Soup']]);
});
