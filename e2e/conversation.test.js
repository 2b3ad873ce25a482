import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@left-leaning-dating/rules';
import { bubble, matched, openConversation, openTab, say } from './support/chat.js';
import { control, fill, see, tap } from './support/controls.js';
import { checkScreen, eventually, settle, startStage } from './support/index.js';

const { world, open } = await startStage();

const CARD = {
  displayName: 'Ben',
  causes: ['transit', 'housing'],
  answers: [
    { prompt: 'lend', text: 'The Dispossessed, by Ursula K. Le Guin' },
    { prompt: 'potluck', text: "My grandmother's tamales, and far too many of them" },
  ],
};

async function pair() {
  const [ana, ben] = await Promise.all([world.member({ causes: ['housing'] }), world.member(CARD)]);
  const target = await matched(world, ana, ben);
  const stored = async () => (await ana.get(`/matches/${target.matchId}`)).body;
  return { ana, ben, target, stored };
}

const typed = (page, label = 'Message') => control(page, label, 'textbox').inputValue();

test('an opener only fills the composer, and what waits offline can be taken back', async () => {
  const { ana, stored } = await pair();
  const page = await open(ana);
  await openConversation(page, 'Ben');
  await tap(page, /^Start with: “The Dispossessed/);
  await checkScreen(page, 'conversation-openers');
  await tap(page, /^Start with: We both picked “Housing for all”/);
  const opener = 'We both picked “Housing for all”. What got you into it?';
  assert.equal(await typed(page), opener);

  await page.context().setOffline(true);
  await see(page, "You're offline");
  await tap(page, 'Send');
  await bubble(page, /Waiting to send$/).waitFor();
  await tap(page, 'Conversation menu');
  await tap(page, /^Send farewell/);
  await tap(page, 'Send and close');
  await see(page, 'closes once your farewell is sent');
  await checkScreen(page, 'conversation-waiting');
  await control(page, 'Cancel this message').last().dblclick();
  await eventually(() => bubble(page).count(), 1);
  await tap(page, 'Cancel this message');
  await eventually(() => typed(page), opener);

  await page.context().setOffline(false);
  await fill(page, 'Message', 'Hello');
  await tap(page, 'Send');
  await bubble(page, /Hello.*Sent$/).waitFor();
  const { state, lastMessage } = await stored();
  assert.deepEqual([state, lastMessage.seq], ['active', 1]);
});

test('what arrives while scrolled up is counted, and stays unread until it is reached', async () => {
  const { ana, ben, target, stored } = await pair();
  await say(ben, target, ...Array.from({ length: 30 }, (_, n) => `Line ${n}`));
  const page = await open(ana);
  await openConversation(page, 'Ben');
  await eventually(async () => (await stored()).readSeq, 30);
  await settle(page);
  await bubble(page, 'Line 2.').scrollIntoViewIfNeeded();
  await control(page, 'Go to the latest message').waitFor();

  await say(ben, target, 'Are you there?', 'Hello?');
  await control(page, '2 new messages').waitFor();
  await checkScreen(page, 'conversation-scrolled');
  assert.equal((await stored()).readSeq, 30);
  await tap(page, '2 new messages');
  await eventually(async () => (await stored()).unread, false);
});

test('blank lines show as one, also as 1.0.0 stored them, and midnight makes today yesterday', async () => {
  const { ana, ben, target } = await pair();
  await say(ben, target, 'Tall');
  const text = `Top${'\n'.repeat(990)}Bottom`;
  await world.ctx.db.update('messages', target, { text });
  const lateEvening = new Date(world.clock.now()).setUTCHours(23, 50);
  const page = await open(ana, { prepare: (it) => it.clock.install({ time: lateEvening }) });
  await openConversation(page, 'Ben');
  assert.ok((await bubble(page).boundingBox()).height < 120);

  const days = () =>
    page
      .getByRole('region')
      .getByText(/^(Today|Yesterday)$/)
      .allInnerTexts();
  assert.deepEqual(await days(), ['Today']);
  await page.clock.fastForward(15 * MINUTE);
  await eventually(days, ['Yesterday']);
  world.clock.set(lateEvening + 15 * MINUTE);
  await say(ben, target, 'Still up?');
  await eventually(days, ['Yesterday', 'Today']);
});

test('after a block the preview is hidden, Block is gone, and the conversation can be removed', async () => {
  const { ana, ben, target } = await pair();
  await say(ben, target, 'Something cruel');
  await ana.post('/blocks', { userId: ben.id });
  const page = await open(ana);
  await openTab(page, 'Chats');
  await see(page, 'You blocked this person');
  assert.equal(await page.getByText('Something cruel').count(), 0);

  await openConversation(page, 'Ben');
  await tap(page, 'Conversation menu');
  await control(page, 'Report').waitFor();
  assert.equal(await control(page, 'Block').count(), 0);
  await tap(page, 'Report');
  await tap(page, 'Harassment or hate', 'radio');
  await tap(page, 'Send report');
  await control(page, 'Done').waitFor();
  assert.equal(await control(page, 'Block Ben').count(), 0);
  await tap(page, 'Done');

  await tap(page, 'Conversation menu');
  await tap(page, 'Remove from my chats');
  await checkScreen(page, 'conversation-remove');
  await control(page, 'Remove').dblclick();
  await see(page, 'No chats yet');
  assert.deepEqual((await ana.get('/matches')).body.items, []);
});

test('in Portuguese, a farewell, a deleted name and "Meeting up?" are all the reader\'s', async () => {
  const { ana, ben, target } = await pair();
  await (await ben.socket()).ask({ type: 'message.send', ...target, kind: 'farewell' });
  await ben.delete('/account', { confirm: 'DELETE' });
  const page = await open(ana, { locale: 'pt-BR', colorScheme: 'dark' });
  await openTab(page, 'Conversas');
  await tap(page, /^Conta excluída, Namoro, encerrada/);
  await bubble(page, /Agradeço pelo seu tempo.* \d?\d:\d\d$/).waitFor();
  await tap(page, 'Menu da conversa');
  await checkScreen(page, 'conversation-menu-pt');

  await tap(page, /^Vão se encontrar/);
  await checkScreen(page, 'meeting-up-pt');
  await fill(page, 'Com quem', 'Ben');
  await fill(page, 'Onde', 'Café da praça');
  await fill(page, 'Quando', 'Sábado, 15h');
  await see(page, /Onde: Café da praça/);
  // This browser has no share sheet.
  await tap(page, 'Enviar o plano');
  await see(page, /^O compartilhamento não abriu/);
  await checkScreen(page, 'meeting-up-plan-pt');
});
