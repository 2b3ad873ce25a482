import { waitFor } from '@testing-library/react-native';
import { phoneInConversation, queued, whenSent } from '../../../test/conversation';
import { launchOnLine, storedTexts, textsIn, whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { t } from '../../language';
import { deckApi } from '../api/deck';
import { cancelQueued, queueFarewell, queueMessage, queueSwipe, retryOutbox } from './outbox';
import { CACHE_BOUNDS } from '../device/persistence';
import { messageArrived, selectThread } from '../chats/threads';

const world = serverForFile({ limits: { messagesAMinute: 10_000 } });

test('two missed messages and a third that beats the catch-up show once each, in order', async () => {
  const { ben, target, phone, line } = await phoneInConversation(world);
  await ben.say(target, 'zero');
  await waitFor(() => expect(textsIn(phone, target)).toEqual(['zero']));
  line.cut();
  await ben.say(target, 'one', 'two');

  const release = line.holdAnswers(/messages$/);
  line.mend();
  await whenLive(phone);
  await ben.say(target, 'three');
  await waitFor(() => expect(textsIn(phone, target)).toEqual(['zero', 'three']));
  release();

  await waitFor(() => expect(textsIn(phone, target)).toEqual(['zero', 'one', 'two', 'three']));
  const [zero] = selectThread(phone.store.getState(), target).messages;
  expect(line.calls).toContainEqual(expect.objectContaining({ params: { after: zero.id } }));
});

test('a gap of several pages is filled', async () => {
  const { ben, target, phone, line } = await phoneInConversation(world);
  const texts = Array.from({ length: 120 }, (_, n) => `message ${n}`);
  await ben.say(target, texts[0]);
  await waitFor(() => expect(textsIn(phone, target)).toHaveLength(1));
  line.cut();
  await ben.say(target, ...texts.slice(1));
  line.mend();
  await waitFor(() => expect(textsIn(phone, target)).toEqual(texts));
});

test('three queued offline, the first answer lost, then a restart: exactly three stored', async () => {
  const { ana, target, phone, line } = await phoneInConversation(world);
  line.cut();
  for (const text of ['one', 'two', 'three'])
    await phone.store.dispatch(queueMessage(target, text));
  expect(queued(phone).map(({ status }) => status)).toEqual(['waiting', 'waiting', 'waiting']);

  line.deaf = true;
  line.mend();
  await waitFor(async () => expect(await storedTexts(ana, target)).toEqual(['one']));
  expect(queued(phone)).toHaveLength(3);

  await launchOnLine(phone);
  await whenSent(phone);
  expect(await storedTexts(ana, target)).toEqual(['one', 'two', 'three']);
});

test('a message overtaken by a farewell is kept with the reason, and later items still go', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  const other = { matchId: await world.match(ana, await world.member()) };
  line.cut();
  await phone.store.dispatch(queueMessage(target, 'Are you there?'));
  await phone.store.dispatch(queueMessage(other, 'Hello'));
  await ben.ask({ type: 'message.send', ...target, kind: 'farewell' });
  line.mend();

  await waitFor(async () => expect(await storedTexts(ana, other)).toEqual(['Hello']));
  await waitFor(() => expect(textsIn(phone, target)).toEqual([t('chats.farewell.text')]));
  await launchOnLine(phone);
  await waitFor(() =>
    expect(queued(phone)).toMatchObject([
      { text: 'Are you there?', status: 'refused', error: { code: 'match_closed' } },
    ]),
  );
});

test('a failure that may pass holds the queue in order until a retry works', async () => {
  const { ana, target, phone, line } = await phoneInConversation(world);
  const cleo = await world.member();
  await world.like(cleo, ana);
  line.answer = ({ path }) =>
    path === '/swipes' && { error: { code: 'unavailable', message: 'Busy' } };
  await phone.store.dispatch(queueSwipe({ person: cleo, mode: 'dating', action: 'pass' }));
  await phone.store.dispatch(queueMessage(target, 'After the swipe'));
  await waitFor(() =>
    expect(queued(phone)).toMatchObject([{ status: 'failed' }, { status: 'waiting' }]),
  );
  expect(await storedTexts(ana, target)).toEqual([]);

  line.answer = null;
  phone.store.dispatch(retryOutbox());
  await whenSent(phone);
  expect((await ana.get('/passes?mode=dating')).body.items).toMatchObject([
    { person: { id: cleo.id } },
  ]);
  expect(await storedTexts(ana, target)).toEqual(['After the swipe']);
});

test('an item can be cancelled until it is first tried, also after a restart', async () => {
  const { ana, target, phone, line } = await phoneInConversation(world);
  line.deaf = true;
  const { data: tried } = await phone.store.dispatch(queueMessage(target, 'Tried'));
  const { data: behind } = await phone.store.dispatch(queueMessage(target, 'Behind'));
  await phone.store.dispatch(queueSwipe({ person: ana, mode: 'dating', action: 'pass' }));
  await waitFor(async () => expect(await storedTexts(ana, target)).toEqual(['Tried']));
  line.cut();
  await launchOnLine(phone, line);
  expect(queued(phone).map(({ status }) => status)).toEqual(['failed', 'waiting', 'waiting']);

  const cancel = ({ clientId }) => Boolean(phone.store.dispatch(cancelQueued(clientId)));
  expect([tried, behind, queued(phone)[2]].map(cancel)).toEqual([false, true, true]);
  await launchOnLine(phone);
  await whenSent(phone);
  expect(await storedTexts(ana, target)).toEqual(['Tried']);
  expect(Object.values(phone.store.getState().preferences)).toContain('Behind');
});

test('the second of two farewells, and a like whose match has formed, are not failures', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  const cleo = await world.member();
  // She was never dealt, so this is refused.
  await phone.store.dispatch(queueSwipe({ person: cleo, mode: 'dating', action: 'like' }));
  await waitFor(() => expect(queued(phone)).toMatchObject([{ status: 'refused' }]));
  line.cut();
  await phone.store.dispatch(queueFarewell(target.matchId));
  await ben.ask({ type: 'message.send', ...target, kind: 'farewell' });
  await world.match(ana, cleo);
  line.mend();
  await whenSent(phone);
  expect(await storedTexts(ana, target)).toHaveLength(1);
});

test('nothing is shown as queued when the device cannot store it', async () => {
  const { target, phone } = await phoneInConversation(world);
  phone.disk.setItem = () => Promise.reject(new Error('database or disk is full'));
  const { error } = await phone.store.dispatch(queueMessage(target, 'Hello'));
  expect(error.message).toMatch(/Free some space/);
  expect(queued(phone)).toEqual([]);
});

test('reconnecting deals no card while no screen shows the deck', async () => {
  const { phone, line } = await phoneInConversation(world);
  const shown = phone.store.dispatch(deckApi.endpoints.deck.initiate('friendship'));
  await shown;
  shown.unsubscribe();
  line.cut();
  line.calls.length = 0;
  line.mend();
  await whenLive(phone);
  await waitFor(() => expect(line.calls.map(({ path }) => path)).toContain('/matches'));
  expect(line.calls.map(({ path }) => path)).not.toContain('/deck');
});

test('the cache is bounded, and rows of another version or damaged rows are dropped', async () => {
  const phone = createPhone(world.url, await world.member());
  phone.rows.set('lld.cache.0.matches', '{"byId":"another shape"}');
  phone.rows.set('lld.preferences', '{"mode":');
  await launchOnLine(phone);
  for (let room = 0; room < CACHE_BOUNDS.threads + 5; room++) {
    for (let seq = 1; seq <= 60; seq++) {
      const sentAt = new Date(room * 1000).toISOString();
      phone.store.dispatch(
        messageArrived({
          id: `${room}.${seq}`,
          roomId: `r${room}`,
          seq,
          sentAt,
          text: 'x'.repeat(1000),
        }),
      );
    }
  }
  phone.setInFront(false);

  await waitFor(() => expect(phone.rows.has('lld.cache.0.matches')).toBe(false));
  await phone.launch();
  const threads = Object.entries(await phone.stored()).filter(([name]) =>
    name.includes('.thread.'),
  );
  expect(threads[0][0]).toMatch(`r${CACHE_BOUNDS.threads + 4}`);
  expect(threads[0][1]).toMatchObject({ hasOlder: true, messages: { length: 50 } });
  expect(threads.map(([, thread]) => JSON.stringify(thread)).join('').length).toBeLessThan(
    CACHE_BOUNDS.threadCharacters,
  );
});
