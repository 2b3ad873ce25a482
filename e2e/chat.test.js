import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONSENT_NOTICE, DAY, FAREWELL_TEXT, MINUTE, PUSH_TEXTS } from '@left-leaning-dating/rules';
import { checkScreen, drag, eventually, settle, startStage } from './support/index.js';

const { world, open } = await startStage({ limits: { messagesAMinute: 1000 } });

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const composer = (page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, name) => page.getByRole('article', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

async function say(member, target, ...texts) {
  const socket = await member.socket();
  for (const text of texts) await socket.ask({ type: 'message.send', ...target, text });
  await socket.close();
}

/** A match whose moment both have already seen. */
async function matched(a, b, mode) {
  const matchId = await world.match(a, b, mode);
  await Promise.all([a, b].map((member) => member.post(`/matches/${matchId}/read`, { seq: 0 })));
  return { matchId };
}

const people = (...names) => Promise.all(names.map((displayName) => world.member({ displayName })));

async function openConversation(page, name) {
  await openTab(page, 'Chats');
  await button(page, new RegExp(`^${name}, (Dating|Friendship)`)).click();
  await shown(page, CONSENT_NOTICE);
}

const storedTexts = async (member, { matchId }) =>
  (await member.get(`/matches/${matchId}/messages`)).body.items.map(({ text }) => text);

test('Acceptance check 5: an unstarted match pauses both decks, and a message resumes them', async () => {
  const [ana, ben] = await people('Ana', 'Ben', 'Cleo');
  await matched(ana, ben);
  const [hers, his] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([hers, his].map((page) => shown(page, 'Your deck is paused')));

  await button(hers, 'Say hello to Ben').click();
  await shown(hers, CONSENT_NOTICE);
  await checkScreen(hers, 'conversation-new');
  await composer(hers).fill('Hello, Ben');
  await composer(hers).press('Enter');

  await button(his, `${PUSH_TEXTS.message} Open`).click();
  await write(his, 'Hello, Ana');
  await bubble(hers, /^Ben: Hello, Ana/).waitFor();
  for (const page of [hers, his]) {
    await button(page, 'Back').click();
    await button(page, 'Like').waitFor();
  }
});

test('Acceptance check 10: a farewell closes the input for both, and the match shows closed', async () => {
  const [ana, ben] = await people('Ana', 'Ben');
  await say(ben, await matched(ana, ben), 'How was the march?');
  const [hers, his] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([openConversation(hers, 'Ben'), openConversation(his, 'Ana')]);

  await button(hers, 'Conversation menu').click();
  await button(hers, /^Send farewell/).click();
  await shown(hers, FAREWELL_TEXT);
  await checkScreen(hers, 'farewell');
  await button(hers, 'Send and close').click();

  for (const page of [hers, his]) {
    await shown(page, 'This conversation is closed.');
    await bubble(page, FAREWELL_TEXT).waitFor();
    assert.equal(await composer(page).count(), 0);
  }
  await checkScreen(his, 'conversation-closed');
  await button(his, 'Back').click();
  await button(his, /^Ana, Dating, closed/).waitFor();
});

test('Acceptance check 12: a reported room message is hidden for its reporter and reaches the queue', async () => {
  const [ana, ben, cleo, moderator] = await people('Ana', 'Bert', 'Cleo', 'Mo');
  await world.promote(moderator);
  const [room] = (await ana.get('/rooms')).body.items;
  const target = { roomId: room.id };
  for (const member of [ben, cleo])
    await (await member.socket()).ask({ type: 'room.join', ...target });
  await say(ben, target, 'Something nasty', 'And another thing');
  await say(cleo, target, 'Who is coming on Saturday?');

  const page = await open(ana);
  await openTab(page, 'Rooms');
  await shown(page, room.description);
  await checkScreen(page, 'rooms');
  await button(page, new RegExp(`^${room.theme}, 2 members`)).click();
  await checkScreen(page, 'room-door');
  await button(page, 'Join room').click();
  await write(page, 'I am!');
  await bubble(page, /I am!.*Sent$/).waitFor();
  await checkScreen(page, 'room');

  await button(page, 'Report or block Bert').first().click();
  await button(page, 'Report Bert').click();
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await button(page, 'Send report').click();
  await page.getByText('Something nasty').waitFor({ state: 'detached' });
  await button(page, 'Block Bert').click();
  await page.getByText('And another thing').waitFor({ state: 'detached' });
  await bubble(page, /^Cleo: Who is coming/).waitFor();
  assert.equal((await cleo.get(`/rooms/${room.id}/messages`)).body.items.length, 4);

  const staff = await open(moderator);
  await openTab(staff, 'You');
  await button(staff, /^Moderat/).click();
  await button(staff, /^Bert/).click();
  await shown(staff, 'Something nasty');
});

test('offline, a swipe and messages wait, survive a restart and arrive in order', async () => {
  const [ana, ben] = await people('Ana', 'Ben', 'Cleo');
  const target = await matched(ana, ben);
  await say(ben, target, 'Where are you?');
  const { card } = (await ana.get('/deck?mode=dating')).body;
  const page = await open(ana);
  await openConversation(page, 'Ben');
  await bubble(page, 'Where are you?').waitFor();
  await button(page, 'Back').click();
  await openTab(page, 'Deck');
  await button(page, 'Pass').waitFor();

  await page.context().setOffline(true);
  await shown(page, "You're offline");
  await drag(page.getByTestId('card'), 0.8);
  await shown(page, /not sent/i);
  await openConversation(page, 'Ben');
  await write(page, 'On the train');
  await write(page, 'In a tunnel');
  await bubble(page, /In a tunnel\. Not sent, retry$/).waitFor();
  await checkScreen(page, 'conversation-offline');
  await say(ben, target, 'Hello?');

  // A phone has its app on board. A browser must fetch it, so only the API stays out of reach.
  let reachable = false;
  const sent = [];
  await page.route('**/*', (route) => {
    if (route.request().resourceType() !== 'fetch') return route.continue();
    if (reachable && route.request().url().endsWith('/swipes')) sent.push('swipe');
    return reachable ? route.continue() : route.abort();
  });
  await page.routeWebSocket('**/socket', (socket) => {
    if (!reachable) return socket.close();
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (JSON.parse(frame).text) sent.push(JSON.parse(frame).text);
      server.send(frame);
    });
  });
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await openConversation(page, 'Ben');
  await bubble(page, 'Where are you?').waitFor();

  reachable = true;
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await bubble(page, /In a tunnel.*Sent$/).waitFor();
  const texts = ['Where are you?', 'Hello?', 'On the train', 'In a tunnel'];
  assert.deepEqual(await storedTexts(ben, target), texts);
  await eventually(
    async () => (await bubble(page).allInnerTexts()).map((it) => it.split('\n')[0]),
    texts,
  );
  assert.deepEqual(sent, ['swipe', 'On the train', 'In a tunnel']);
  assert.equal((await ana.get('/passes?mode=dating')).body.items[0].person.id, card.id);
});

test('markup and links in a name or a message are shown as text', async () => {
  const markup = '<img src=x onerror=alert(1)> <b>bold</b> **stars** https://example.org/';
  const [ana, ben] = await people('Ana', '<i>Ben</i>');
  await say(ben, await matched(ana, ben), markup, 'x'.repeat(200));
  const page = await open(ana);
  await openConversation(page, '<i>Ben</i>');
  await page.getByText(markup, { exact: true }).waitFor();
  assert.equal(await page.getByRole('region', { name: 'Messages' }).locator('img,b,a').count(), 0);
  await composer(page).fill('A long reply. '.repeat(72));
  await shown(page, 'Use at most 1000 characters.');
  await checkScreen(page, 'conversation-long');
});

test('scrolling up loads history without losing the place, and a new message does not move it', async () => {
  const [ana, ben] = await people('Ana', 'Ben');
  const target = await matched(ana, ben);
  await say(ben, target, ...Array.from({ length: 70 }, (_, n) => `Line ${n}`));
  const page = await open(ana);
  await openConversation(page, 'Ben');
  const line = (n) => bubble(page, `Line ${n}.`);
  const heightOf = async (n) => Math.round((await line(n).boundingBox()).y);
  await eventually(async () => (await heightOf(69)) < 844, true);

  const held = [];
  await page.route('**/messages?before=*', (route) => held.push(route));
  await page.getByRole('region', { name: 'Messages' }).evaluate((list) => (list.scrollTop = 0));
  await eventually(() => held.length, 1);
  await settle(page);
  const place = await heightOf(21);
  await held[0].continue();
  await line(0).waitFor();
  await eventually(() => heightOf(21), place);

  await say(ben, target, 'Line 70');
  await line(70).waitFor();
  await settle(page);
  assert.equal(await heightOf(21), place);
  await button(page, 'Go to the latest message').click();
  await eventually(async () => (await heightOf(70)) < 844, true);
});

test('a screen that cannot be drawn gives way to one that offers to try again', async () => {
  const [ana] = await people('Ana');
  const page = await open(ana);
  // React logs what a boundary catches, and this test causes that.
  await page.evaluate(() => (console.error = () => {}));
  const items = [{ id: 'broken', theme: { not: 'text' }, memberCount: 0 }];
  await page.route('**/rooms', (route) => route.fulfill({ json: { items, next: null } }));
  await openTab(page, 'Rooms');
  await shown(page, 'Something went wrong');
  await checkScreen(page, 'crash');

  await page.unroute('**/rooms');
  await button(page, 'Try again').click();
  await openTab(page, 'Rooms');
  await button(page, /members?,/)
    .first()
    .waitFor();
});

test('signing out in one tab signs out the others of that browser', async () => {
  const [ana] = await people('Ana');
  const page = await open(ana);
  const other = await page.context().newPage();
  // With no socket, the other tab cannot hear of it from the server.
  await other.routeWebSocket('**/socket', () => {});
  await other.goto('/');
  await openTab(other, 'Chats');
  await openTab(page, 'You');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await button(other, 'Sign up').waitFor();
  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
});

// Last, since it moves the server's clock.
test('Acceptance check 11: three days without a reply bring the tag and one push', async () => {
  const [ana, ben, cleo, dev, eli] = await people('Ana', 'Ben', LONG_NAME, 'Dev', 'Eli');
  const waiting = await matched(ana, ben);
  await say(ben, waiting, 'Coffee on Sunday?');
  await say(
    ana,
    await matched(ana, cleo, 'friendship'),
    'I will bring the banner and far too much tea',
  );
  await (
    await eli.socket()
  ).ask({ type: 'message.send', ...(await matched(ana, eli)), kind: 'farewell' });
  await matched(ana, dev);
  const otherDevice = await ana.socket();
  const page = await open(ana);
  await openTab(page, 'Chats');
  await shown(page, 'Coffee on Sunday?');

  world.clock.advance(3 * DAY - MINUTE);
  await world.runJobs();
  await otherDevice.flush();
  const reminders = () => otherDevice.frames.filter(({ payload }) => payload?.kind === 'reminder');
  assert.deepEqual(reminders(), []);

  world.clock.advance(2 * MINUTE);
  await world.runJobs();
  await button(page, `${PUSH_TEXTS.reminder} Open`).waitFor();
  await button(page, /^Ben, .*Waiting for your reply/).waitFor();
  await checkScreen(page, 'chats');

  world.clock.advance(3 * DAY);
  await world.runJobs();
  await otherDevice.flush();
  assert.deepEqual(reminders(), [{ type: 'push', payload: { kind: 'reminder', ...waiting } }]);
});
