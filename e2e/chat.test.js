import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@left-leaning-dating/rules';
import { bubble, matched, openConversation, openTab, say } from './support/chat.js';
import { control, see, tap } from './support/controls.js';
import { checkScreen, drag, eventually, startStage } from './support/index.js';
import { LONG_NAME, UNBROKEN_NAME } from './support/members.js';

const { world, open } = await startStage();

const composer = (page) => control(page, 'Message', 'textbox');

async function write(page, text) {
  await composer(page).fill(text);
  await tap(page, 'Send');
}

const people = (...names) => Promise.all(names.map((displayName) => world.member({ displayName })));

const storedTexts = async (member, { matchId }) =>
  (await member.get(`/matches/${matchId}/messages`)).body.items.map(({ text }) => text);

test('Acceptance check 5: an unstarted match pauses both decks, and a message resumes them', async () => {
  const [ana, ben] = await people('Ana', 'Ben', 'Cleo');
  await matched(world, ana, ben);
  const [hers, his] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([hers, his].map((page) => see(page, 'Your deck is paused')));

  await tap(hers, 'Say hello to Ben');
  await see(hers, 'A like is not consent.');
  await checkScreen(hers, 'conversation-new');
  await composer(hers).fill('Hello, Ben');
  await composer(hers).press('Enter');

  await tap(his, 'You have a new message. Open');
  await write(his, 'Hello, Ana');
  await bubble(hers, /^Ben: Hello, Ana/).waitFor();
  for (const page of [hers, his]) {
    await tap(page, 'Back');
    await control(page, 'Like').waitFor();
  }
});

test('Acceptance check 10: a farewell closes the input for both, and the match shows closed', async () => {
  const [ana, ben] = await people(LONG_NAME, UNBROKEN_NAME);
  await say(ben, await matched(world, ana, ben), 'How was the march?');
  const [hers, his] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([openConversation(hers, UNBROKEN_NAME), openConversation(his, LONG_NAME)]);

  await tap(hers, 'Conversation menu');
  await tap(hers, /^Send farewell/);
  await see(hers, 'Thank you for your time.');
  await checkScreen(hers, 'farewell');
  await tap(hers, 'Send and close');

  for (const page of [hers, his]) {
    await see(page, 'This conversation is closed.');
    await bubble(page, 'Thank you for your time.').waitFor();
    assert.equal(await composer(page).count(), 0);
  }
  await checkScreen(his, 'conversation-closed');
  await tap(his, 'Back');
  await control(his, new RegExp(`^${LONG_NAME}, Dating, closed`)).waitFor();
});

test('Acceptance check 12: a reported room message is hidden for its reporter and reaches the queue', async () => {
  const [ana, ben, cleo, moderator] = await people('Ana', 'Bert', UNBROKEN_NAME, 'Mo');
  await world.promote(moderator);
  const [room] = (await ana.get('/rooms')).body.items;
  const target = { roomId: room.id };
  for (const member of [ben, cleo])
    await (await member.socket()).ask({ type: 'room.join', ...target });
  await say(ben, target, 'Something nasty', 'And another thing');
  await say(cleo, target, 'Who is coming on Saturday?');

  const page = await open(ana);
  await openTab(page, 'Rooms');
  await see(page, room.description);
  await checkScreen(page, 'rooms');
  await control(page, new RegExp(`^${room.theme}, 2 members`)).click();
  await checkScreen(page, 'room-door');
  await tap(page, 'Join room');
  await write(page, 'I am!');
  await bubble(page, /I am!.*Sent$/).waitFor();
  await checkScreen(page, 'room');

  await control(page, 'Report or block Bert').first().click();
  await tap(page, 'Report Bert');
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await tap(page, 'Send report');
  await page.getByText('Something nasty').waitFor({ state: 'detached' });
  await tap(page, 'Block Bert');
  await page.getByText('And another thing').waitFor({ state: 'detached' });
  await bubble(page, `${UNBROKEN_NAME}: Who is coming`).waitFor();
  assert.equal((await cleo.get(`/rooms/${room.id}/messages`)).body.items.length, 4);

  const staff = await open(moderator);
  await openTab(staff, 'You');
  await tap(staff, /^Moderat/);
  await tap(staff, /^Bert/);
  await see(staff, 'Something nasty');
});

test('offline, a swipe and messages wait, survive a restart and arrive in order', async () => {
  const [ana, ben] = await people('Ana', 'Ben', 'Cleo');
  const target = await matched(world, ana, ben);
  await say(ben, target, 'Where are you?');
  const { card } = (await ana.get('/deck?mode=dating')).body;
  const page = await open(ana);
  await openConversation(page, 'Ben');
  await bubble(page, 'Where are you?').waitFor();
  await tap(page, 'Back');
  await openTab(page, 'Deck');
  await control(page, 'Pass').waitFor();

  await page.context().setOffline(true);
  await see(page, "You're offline");
  await drag(page.getByTestId('card'), 0.8);
  await see(page, /is waiting to be sent/);
  await openConversation(page, 'Ben');
  await write(page, 'On the train');
  await write(page, 'In a tunnel');
  await bubble(page, /In a tunnel\. Waiting to send$/).waitFor();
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
  await say(ben, await matched(world, ana, ben), markup, 'x'.repeat(200));
  const page = await open(ana);
  await openConversation(page, '<i>Ben</i>');
  await page.getByText(markup, { exact: true }).waitFor();
  assert.equal(await page.getByRole('region', { name: 'Messages' }).locator('img,b,a').count(), 0);
  await composer(page).fill('A long reply. '.repeat(72));
  await see(page, 'Use at most 1000 characters.');
  await checkScreen(page, 'conversation-long');
});

test('a banner leaves Back and the menu free, and a message that keeps failing can be skipped', async () => {
  const [ana, ben, cleo] = await people('Ana', 'Ben', 'Cleo');
  await matched(world, ana, ben);
  const elsewhere = await matched(world, ana, cleo);
  const failCursed = (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      const { text, clientId } = JSON.parse(frame);
      if (text !== 'Cursed') return server.send(frame);
      socket.send(JSON.stringify({ type: 'error', clientId, error: { code: 'internal' } }));
    });
  };
  const page = await open(ana, { prepare: (it) => it.routeWebSocket('**/socket', failCursed) });
  await openConversation(page, 'Ben');
  await write(page, 'Cursed');
  await see(page, /isn't getting through/);
  await checkScreen(page, 'conversation-stuck');
  await tap(page, 'Skip it');
  await see(page, 'Not sent. You chose to skip it.');

  const back = await control(page, 'Back').boundingBox();
  const menu = await control(page, 'Conversation menu').boundingBox();
  const [banner] = await Promise.all([
    control(page, 'You have a new message. Open').locator('..').boundingBox(),
    say(cleo, elsewhere, 'Over here'),
  ]);
  assert.ok(banner.x >= back.x + back.width && banner.x + banner.width <= menu.x);
});

test('a screen that cannot be drawn gives way to one that offers to try again', async () => {
  const [ana] = await people('Ana');
  const page = await open(ana);
  // React logs what a boundary catches, and this test causes that.
  await page.evaluate(() => (console.error = () => {}));
  const items = [{ id: 'broken', theme: { not: 'text' }, memberCount: 0 }];
  await page.route('**/rooms', (route) => route.fulfill({ json: { items, next: null } }));
  await openTab(page, 'Rooms');
  await see(page, 'Something went wrong');
  await checkScreen(page, 'crash');

  await page.unroute('**/rooms');
  await tap(page, 'Try again');
  await openTab(page, 'Rooms');
  await control(page, /members?,/)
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
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await control(other, 'Sign up').waitFor();
  await eventually(() => page.evaluate(() => Object.keys(localStorage)), []);
});

// Last, since it moves the server's clock.
test('Acceptance check 11: three days without a reply bring the tag and one push', async () => {
  const [ana, ben, cleo, dev, eli] = await people('Ana', 'Ben', LONG_NAME, 'Dev', 'Eli');
  const waiting = await matched(world, ana, ben);
  await say(ben, waiting, 'Coffee on Sunday?');
  await say(
    ana,
    await matched(world, ana, cleo, 'friendship'),
    'I will bring the banner and far too much tea',
  );
  await (
    await eli.socket()
  ).ask({ type: 'message.send', ...(await matched(world, ana, eli)), kind: 'farewell' });
  await matched(world, ana, dev);
  const otherDevice = await ana.socket();
  const page = await open(ana);
  await openTab(page, 'Chats');
  await see(page, 'Coffee on Sunday?');

  world.clock.advance(3 * DAY - MINUTE);
  await world.runJobs();
  await otherDevice.flush();
  const reminders = () => otherDevice.frames.filter(({ payload }) => payload?.kind === 'reminder');
  assert.deepEqual(reminders(), []);

  world.clock.advance(2 * MINUTE);
  await world.runJobs();
  await control(page, 'Someone is waiting for your reply. Open').waitFor();
  await control(page, /^Ben, .*Waiting for your reply/).waitFor();
  await checkScreen(page, 'chats');

  world.clock.advance(3 * DAY);
  await world.runJobs();
  await otherDevice.flush();
  assert.deepEqual(reminders(), [{ type: 'push', payload: { kind: 'reminder', ...waiting } }]);
});
