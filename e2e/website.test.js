import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { checkScreen, eventually, startStage } from './support/index.js';
import { loseNextAnswer } from './support/network.js';

const OPERATOR = {
  OPERATOR_NAME: 'Rose & <b>Bread</b> Co-op',
  OPERATOR_CONTACT: 'hello@example.org',
};
const { world, open } = await startStage({ env: OPERATOR });

const visit = (name, options) => open(null, { path: `/site/${name}`, ...options });
const press = (scope, name) => scope.getByRole('button', { name }).click();
const newMember = () => world.member({ photo: false });
const row = (page, title) => page.getByRole('listitem').filter({ hasText: title });
const titles = (page) => page.getByRole('listitem').getByRole('heading').allTextContents();

async function enterCode(page, code) {
  await page.getByLabel('Code').fill(code);
  await press(page, 'Sign in');
}

async function askForCode(page, email) {
  await page.getByLabel('Email').fill(email);
  await press(page, 'Send code');
  await page.getByLabel('Code').waitFor();
}

async function signIn(page, { email }) {
  await askForCode(page, email);
  await enterCode(page, world.codeFor(email));
  return page;
}

const openBoard = async (member) => signIn(await visit('ideas.html'), member);

test('every page is accessible, names the operator, and links only to what exists', async () => {
  const page = await visit('');
  const links = new Set();
  for (const name of ['index', 'privacy', 'terms', 'child-safety', 'delete-account', 'ideas']) {
    await page.goto(`/site/${name}.html`);
    const footer = page.getByRole('contentinfo');
    await footer.getByText(OPERATOR.OPERATOR_NAME).waitFor();
    await footer.locator(`[href="mailto:${OPERATOR.OPERATOR_CONTACT}"]`).waitFor();
    await checkScreen(page, `site-${name}`);
    const addresses = await page
      .locator('[href],[src]')
      .evaluateAll((nodes) => nodes.map((node) => node.href ?? node.src));
    for (const address of addresses) if (address.includes('/site/')) links.add(address);
  }
  assert.deepEqual(await page.evaluate(() => [...document.fonts].map((font) => font.status)), [
    'loaded',
  ]);
  for (const link of links) assert.equal((await fetch(link)).status, 200, link);
});

test('a wrong email or code is explained, and signing in here makes no account', async () => {
  const page = await visit('ideas.html');
  await page.getByLabel('Email').fill('nobody');
  await press(page, 'Send code');
  await page.getByText('Enter an email address').waitFor();
  await askForCode(page, 'nobody@example.org');
  const code = world.codeFor('nobody@example.org');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').filter({ hasText: /code/ }).waitFor();
  await checkScreen(page, 'site-code');
  await enterCode(page, code);
  await page.getByText('There is no account with this email').waitFor();
});

test('a member suggests an idea, whose markup shows as text, and loses nothing to an error', async () => {
  const page = await openBoard(await newMember());
  await page.getByText('No ideas yet').waitFor();
  const [title, text] = [
    '<img src=x onerror=alert(1)> Picnics',
    `<b>Bold</b> ${'long'.repeat(40)}`,
  ];
  await page.getByLabel('Details').fill(text);
  await press(page, 'Add idea');
  await page.getByText('Give your idea a title').waitFor();

  await page.getByLabel('Title').fill(title);
  await page.context().setOffline(true);
  await press(page, 'Add idea');
  await page.getByText('could not reach the server').waitFor();
  await page.context().setOffline(false);
  await press(page, 'Add idea');
  await row(page, title).getByText(text).waitFor();

  await page.reload();
  await eventually(() => titles(page), [title]);
  await checkScreen(page, 'site-board');
});

test('a vote can be given and taken back, and the most voted idea comes first', async () => {
  const [author, voter] = await Promise.all([newMember(), newMember()]);
  for (const title of ['Dark mode', 'Book club', 'Events']) await author.post('/ideas', { title });
  const page = await openBoard(voter);
  const vote = (name, pressed) => row(page, 'Book club').getByRole('button', { name, pressed });
  await vote('0 votes', false).click();
  await vote('1 vote', true).waitFor();
  await page.reload();
  await eventually(async () => (await titles(page))[0], 'Book club');
  assert.equal(await page.getByRole('main').getByRole('combobox').count(), 0);
  await vote('1 vote', true).click();
  await vote('0 votes', false).waitFor();

  await press(page, 'Sign out');
  await page.getByLabel('Email').waitFor();
  await eventually(() => titles(page), []);
});

test('a moderator marks one idea planned and hides another from members', async () => {
  const [member, moderator] = await Promise.all([newMember(), newMember()]);
  await world.promote(moderator);
  const statuses = { 'Video calls': 'Planned', 'Buy my coins': 'Hidden' };
  for (const title of Object.keys(statuses)) await member.post('/ideas', { title });
  const staffPage = await openBoard(moderator);
  for (const [title, label] of Object.entries(statuses)) {
    await row(staffPage, title).getByRole('combobox').selectOption({ label });
    await press(row(staffPage, title), 'Set status');
    await row(staffPage, title).locator('.tag', { hasText: label }).waitFor();
  }
  await checkScreen(staffPage, 'site-board-staff');

  const page = await openBoard(member);
  await row(page, 'Video calls').locator('.tag', { hasText: 'Planned' }).waitFor();
  assert.equal(await row(page, 'Buy my coins').count(), 0);
});

test('a long board loads page by page', async () => {
  const authors = await Promise.all(Array.from({ length: 11 }, newMember));
  for (let number = 0; number < 55; number += 1) {
    await authors[number % authors.length].post('/ideas', { title: `Numbered ${number}` });
  }
  const page = await openBoard(authors[0]);
  await press(page, 'Show more ideas');
  await eventually(() => row(page, 'Numbered').count(), 55);
});

test('a session that ends asks for a new sign-in and keeps the typed idea', async () => {
  const member = await newMember();
  const page = await openBoard(member);
  await page.getByLabel('Title').fill('Half a thought');
  const token = await page.evaluate(() => sessionStorage.getItem('site-session'));
  await fetch(`${world.url}/auth/signout`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });
  await press(page, 'Add idea');
  await page.getByText('Your session has ended').waitFor();
  await signIn(page, member);
  await press(page, 'Add idea');
  await row(page, 'Half a thought').waitFor();
});

test('on the website a member takes their data, and deletes their account by typing DELETE', async () => {
  const member = await world.member();
  const page = await signIn(await visit('delete-account.html'), member);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export my data'),
  ]);
  const files = unzipSync(await buffer(await download.createReadStream()));
  assert.equal(JSON.parse(strFromU8(files['my-data.json'])).email, member.email);
  assert.ok(files[`photo-${member.photoId}.jpg`].length);

  await page.getByLabel('Type DELETE').fill('yes');
  await press(page, 'Delete my account');
  await page.getByRole('alert').filter({ hasText: 'Type DELETE' }).waitFor();
  await checkScreen(page, 'site-deletion');
  assert.equal((await member.get('/account')).status, 200);

  await page.getByLabel('Type DELETE').fill('DELETE');
  await loseNextAnswer(page, 'DELETE', '/account');
  await press(page, 'Delete my account');
  await page.getByText('could not reach the server').waitFor();
  await press(page, 'Delete my account');
  await page.getByText('Your account is deleted').waitFor();
  assert.equal((await member.get('/account')).status, 401);
});

test('a lost answer stores an idea once; it is reported, and its suspended author gets no form', async () => {
  const [author, reader, moderator] = await Promise.all([newMember(), newMember(), newMember()]);
  await world.promote(moderator);
  const title = 'Cheap followers';
  const authorPage = await openBoard(author);
  await authorPage.getByLabel('Title').fill(title);
  await authorPage.getByRole('listitem').first().waitFor();
  await loseNextAnswer(authorPage, 'POST', '/ideas');
  await press(authorPage, 'Add idea');
  await authorPage.getByText('could not reach the server').waitFor();
  await press(authorPage, 'Add idea');
  await row(authorPage, title).waitFor();
  assert.equal(await row(authorPage, title).getByRole('button', { name: 'Report' }).count(), 0);

  const page = await openBoard(reader);
  await eventually(() => row(page, title).count(), 1);
  await press(row(page, title), 'Report');
  await press(page, 'Send report');
  await page.getByText('Choose a reason').waitFor();
  await checkScreen(page, 'site-report');
  await page.getByRole('dialog').getByLabel('Reason').selectOption('fake');
  await press(page, 'Send report');
  await row(page, title).getByText('A moderator will look at it').waitFor();
  assert.equal((await moderator.get('/moderation/cases?kind=report')).body.items.length, 1);

  const staffPage = await openBoard(moderator);
  await press(row(staffPage, title), 'Suspend the author');
  await staffPage.getByRole('dialog').getByLabel('Reason').selectOption({ index: 1 });
  await press(staffPage.getByRole('dialog'), 'Suspend');
  await eventually(() => row(staffPage, title).count(), 0);
  await authorPage.reload();
  await authorPage.getByText('Your account is suspended').waitFor();
  assert.equal(await authorPage.getByLabel('Title').isVisible(), false);
});
