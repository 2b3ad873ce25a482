import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@left-leaning-dating/rules';
import { ok } from '../backend/test/support/client.js';
import { startMailServer } from '../backend/test/support/mailServer.js';
import { pass, unseen } from '../backend/test/support/notifications.js';
import { bubble, matched, openTab, say } from './support/chat.js';
import { control, fill, see, tap } from './support/controls.js';
import { checkScreen, eventually, startStage } from './support/index.js';
import { membersPerTest } from './support/members.js';
import { atEachSize } from './support/phone.js';

const mailServer = await startMailServer();
const { world, open } = await startStage({
  now: '2027-03-01T12:00Z',
  env: { SMTP_URL: mailServer.url, MAIL_FROM: 'hello@example.org' },
});
after(mailServer.stop);
world.codeFor = (email) => mailServer.mailsTo(email).at(-1).text.match(/\d{6}/)[0];
const member = membersPerTest(world);

const waitingMails = ({ email }) =>
  mailServer.mailsTo(email).filter(({ source }) => source.includes('List-Unsubscribe:'));
const before = (a, b) => a.x + a.width <= b.x || a.y + a.height <= b.y;
const apart = (a, b) => before(a, b) || before(b, a);
const wantsMail = async (who) => (await ok(who.get('/account'))).profile.mail;

test('A likes and closes the app; B matches and writes; A gets one mail, whose link lands on the conversation', async () => {
  const [ana, ben] = [await member('Ana'), await member('Ben')];
  const first = await open(ana);
  await tap(first, /^Like\b/);
  await eventually(async () => (await unseen(ben)).length, 1);
  await first.close();

  const his = await open(ben);
  await tap(his, /^Like\b/);
  await tap(his, 'Open conversation');
  await fill(his, 'Message', 'Coffee on Sunday?');
  await tap(his, 'Send');
  await eventually(async () => (await unseen(ana)).map(({ kind }) => kind), ['message', 'match']);
  await eventually(() => unseen(ben), []);

  await pass(world, 16 * MINUTE);
  await pass(world, 60 * MINUTE);
  const [mail, ...more] = waitingMails(ana);
  assert.deepEqual([more, waitingMails(ben)], [[], []]);
  const [link, unsubscribeLink] = mail.text.match(/http\S+/g);
  assert.ok(mail.source.includes(`List-Unsubscribe: <${unsubscribeLink}>`));
  assert.match(mail.source, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click/m);

  const cleo = await member('Cleo');
  const elsewhere = await matched(world, ana, cleo);

  // The link holds no session: in a browser that has none, it waits for the sign-in.
  const page = await open(null, { path: link });
  await tap(page, 'Sign in');
  await fill(page, 'Email', ana.email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
  await fill(page, 'Code', world.codeFor(ana.email));
  await bubble(page, /^Ben: Coffee on Sunday\?/).waitFor();
  assert.equal(page.url(), `${world.url}/`);
  await eventually(() => unseen(ana), []);

  // A banner leaves the bars' controls free, at every size, in a conversation and on a tab.
  const bannerLeaves = (...controls) =>
    atEachSize(page, async (size) => {
      await say(cleo, elsewhere, 'Over here');
      await control(page, 'You have a new message. Open').waitFor();
      const banner = await page.getByTestId('banner').boundingBox();
      for (const one of controls)
        assert.ok(apart(banner, await one.boundingBox()), `${size}: ${one}`);
    });
  await bannerLeaves(control(page, 'Back'), control(page, 'Conversation menu'));
  await tap(page, 'Back');
  await openTab(page, 'Deck');
  await bannerLeaves(
    control(page, 'Filters'),
    ...['Dating', 'Deck'].map((name) => control(page, name, 'tab')),
  );

  await page.goto(unsubscribeLink);
  await checkScreen(page, 'unsubscribe');
  assert.equal(await wantsMail(ana), true);
  await tap(page, 'Stop these emails');
  await page.getByText('These emails are off').waitFor();
  assert.equal(await wantsMail(ana), false);
});

test('a member who was promised codes only is asked once, is shown the real mail, and can change the answer', async () => {
  const dana = await member('Dana');
  await world.ctx.db.update('profiles', { userId: dana.id }, { mail: null });
  const page = await open(dana);
  await see(page, 'Shall we email you?');
  await see(page, `${world.url}/?waiting`);
  await see(page, 'From: hello@example.org');
  await checkScreen(page, 'mail-question');
  assert.equal(await wantsMail(dana), false);
  await tap(page, 'No, thanks');
  await eventually(async () => (await ok(dana.get('/account'))).profile.mailAsked, true);

  await page.reload();
  await openTab(page, 'You');
  await tap(page, /^Settings/);
  await tap(page, 'Email me', 'switch');
  await eventually(() => wantsMail(dana), true);
  await page.getByRole('group', { name: 'The email' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-notifications');
});
