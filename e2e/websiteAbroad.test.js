// The website for a Brazilian reader at night, on a server with real SMTP and no operator contact.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailServer } from '../backend/test/support/mailServer.js';
import { checkScreen, eventually, startStage } from './support/index.js';

const mailServer = await startMailServer();
const { world, open } = await startStage({
  env: { SMTP_URL: mailServer.url, MAIL_FROM: 'codes@example.org' },
});
after(() => mailServer.stop());

const visit = (name) => open(null, { path: `/site/${name}`, locale: 'pt-BR', colorScheme: 'dark' });
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const ground = (page) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);
const lastMail = (email) => mailServer.mailsTo(email).at(-1).text;
world.codeFor = (email) => /\d{6}/.exec(lastMail(email))[0];

test('pages follow the browser until a language or a theme is chosen, which then holds', async () => {
  const page = await visit('');
  await page.getByRole('heading', { name: 'Aqui, esquerda é curtida' }).waitFor();
  assert.equal(await ground(page), 'rgb(18, 17, 28)');
  await checkScreen(page, 'site-index-pt');

  await page.getByLabel('Tema').selectOption('Claro');
  await page.getByRole('link', { name: 'Español' }).click();
  await page.getByRole('link', { name: 'Privacidad', exact: true }).click();
  await page.getByRole('heading', { name: 'Quién ve qué' }).waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'es');
  assert.equal(await ground(page), 'rgb(250, 250, 250)');
});

test('a code comes over SMTP in Portuguese, outlives a reload, and ends in a deletion', async () => {
  const member = await world.member({ photo: false });
  const page = await visit('delete-account.html');
  await page.getByLabel('E-mail').fill(member.email);
  await press(page, 'Enviar código');
  await page.getByLabel('Código').waitFor();
  assert.match(lastMail(member.email), /código/);
  const code = world.codeFor(member.email);

  // Someone else asking for this address voids nothing.
  await world.visitor.post('/auth/code', { email: member.email, clientId: 'a stranger' });
  await page.reload();
  await page.getByLabel('Código').fill(code);
  await press(page, 'Entrar');
  await page.getByLabel('Digite EXCLUIR').fill('EXCLUIR');
  await checkScreen(page, 'site-deletion-pt');
  await press(page, 'Excluir minha conta');
  await page.getByText('Sua conta foi excluída').waitFor();
  await eventually(async () => (await member.get('/account')).status, 401);
});
