// The twelve acceptance checks, for Brazilians at night. No English may reach a screen or a mail.
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY, HOUR } from '@left-leaning-dating/rules';
import { translatorFor } from '../backend/app/languages.js';
import { clientOf, ok } from '../backend/test/support/client.js';
import { assertBareJpeg, gpsPicture } from '../backend/test/support/pictures.js';
import { bubble, say } from './support/chat.js';
import { choose, control, fill, offerPhotos, see, tap } from './support/controls.js';
import { FAR_FROM_MIDNIGHT, LEFT, RIGHT, topCard } from './support/deck.js';
import { englishAmong, recordTexts } from './support/english.js';
import { checkScreen, drag, eventually, startStage } from './support/index.js';
import { crowdOf, membersPerTest } from './support/members.js';
import { holdPhotoChecks } from './support/photoChecks.js';

const stage = await startStage({ ...FAR_FROM_MIDNIGHT, env: { REGION: 'BR' } });
const { world } = stage;
const t = translatorFor('pt-BR');
const englishIn = await englishAmong('pt-BR');
const seen = new Set();

const anyMember = membersPerTest(world);
const member = (name, wishes) => anyMember(name, { state: 'SP', bio: 'Oi, gente.', ...wishes });
const prepare = (page) => recordTexts(page, seen);
const open = (who, options) =>
  stage.open(who, { locale: 'pt-BR', colorScheme: 'dark', prepare, ...options });

const starting = (words) => new RegExp(`^${words}`);
const openTab = (page, name) => tap(page, starting(t(`navigation.tabs.${name}`)), 'tab');

function noteMail(email, wanted = () => true) {
  const mails = world.mails.filter((mail) => mail.to === email && wanted(mail));
  assert.notEqual(mails.length, 0);
  for (const { subject, text } of mails) seen.add(subject).add(text);
}

afterEach(() => {
  const english = englishIn(seen);
  seen.clear();
  assert.deepEqual(english, []);
});

async function dealt(page, used, count) {
  await page.getByRole('img', { name: t('deck.countSpoken', { used, count }) }).waitFor();
  return topCard(page).getByRole('heading', { level: 2 }).first().textContent();
}

async function signUp(email, birthDate) {
  const page = await open();
  await tap(page, t('welcome.signUp'));
  await fill(page, t('signIn.email'), email);
  await tap(page, t('signIn.send'));
  await see(page, t('signIn.code.title'));
  noteMail(email);
  await fill(page, t('signIn.code.field'), world.codeFor(email));
  await fill(page, t('gate.field'), birthDate);
  await tap(page, t('common.continue'));
  await tap(page, t('gate.confirm.terms'), 'checkbox');
  await tap(page, t('gate.confirm.consent'), 'checkbox');
  await tap(page, t('gate.confirm.yes'));
  return page;
}

test('the search for English finds it', () => {
  const texts = ['Swipe left to like', 'Deleted user', 'Salvar', 'Left Leaning Dating'];
  assert.deepEqual(englishIn(texts), texts.slice(0, 2));
});

test('Checks 1, 2 and 9: 17 is blocked; an adult sets up, and a photo is stripped and approved', async (run) => {
  const year = new Date(world.clock.now()).getUTCFullYear() - 17;
  const teen = await signUp('jovem@example.org', `1 de janeiro de ${year}`);
  await see(teen, t('gate.blocked.title'));
  assert.equal((await world.signIn('jovem@example.org')).status, 'blocked');

  await member('Bia');
  const page = await signUp('ana@example.org', '17/05/1994');
  await fill(page, t('profile.name.label'), 'Ana');
  await tap(page, t('profile.genders.woman'), 'radio');
  await fill(page, t('profile.height.label'), '1,70');
  await choose(page, t('profile.state.label'), 'São Paulo');
  for (const step of ['wishes', 'deck', 'card']) {
    await tap(page, t('common.continue'));
    await see(page, t(`setup.steps.${step}`));
  }
  await tap(page, t('common.continue'));
  await see(page, t('setup.steps.photos'));
  const letChecksRun = holdPhotoChecks(run, world);
  await Promise.all([offerPhotos(page, await gpsPicture(2)), tap(page, t('photos.add'))]);
  await see(page, t('photos.states.checking'));
  await tap(page, t('common.continue'));
  await tap(page, t('setup.finish'));
  await tap(page, t('location.notNow'));
  await see(page, t('deck.photo.checking.title'));
  letChecksRun();
  assert.match(await dealt(page, 1, 5), /^Bia/);
  await checkScreen(page, 'pt-deck');

  const ana = clientOf(world.url, (await world.signIn('ana@example.org')).token);
  const [photo] = (await ok(ana.get('/account'))).photos;
  assertBareJpeg(await ok(world.visitor.get(photo.url)));
  await ok(ana.patch('/profile', { hidden: true }));
});

test('Checks 3, 6, 7 and 8: one state and no location, three cards, and an undone pass', async () => {
  const crowd = crowdOf((name, wishes) => member(name.replace('Person', 'Pessoa'), wishes));
  await Promise.all([crowd(10, { state: 'BA' }), crowd(3, { state: 'RJ' })]);
  const viewer = await member('Caio', { dailyLimit: 3 });
  await ok(viewer.put('/filters?mode=dating', { states: ['BA'] }));
  const page = await open(viewer, { permissions: [] });
  await dealt(page, 1, 3);

  await tap(page, t('deck.filters'));
  await see(page, 'Bahia');
  await tap(page, t('location.turnOn'));
  await tap(page, t('location.allow'));
  await see(page, t('location.denied'));
  await tap(page, t('location.notNow'));
  assert.ok(await control(page, t('filters.distance.greatest'), 'slider').isDisabled());
  const { geoLat, geoLng } = (await ok(viewer.get('/account'))).profile;
  assert.deepEqual([geoLat, geoLng], [null, null]);
  await tap(page, t('common.back'));

  const titles = [];
  for (const used of [1, 2, 3]) {
    titles.push(await dealt(page, used, 3));
    await topCard(page).getByText('Bahia').first().waitFor();
    await drag(topCard(page), RIGHT);
  }
  await see(page, t('deck.dayOver.title'));

  const name = titles[0].split(',')[0];
  await tap(page, t('passes.title'));
  await tap(page, t('passes.undoOn', { name }));
  await see(page, t('passes.undone', { name }));
  await ok(viewer.patch('/profile', { dailyLimit: 5 }));
  await tap(page, t('common.back'));
  assert.equal(await dealt(page, 4, 5), titles[0]);
});

test('Checks 4, 5, 10 and 11: a match pauses the deck, a reply is awaited, and a farewell closes it', async () => {
  const [ana, bento] = await Promise.all([member('Ana'), member('Bento')]);
  await world.like(ana, bento);
  const [hers, his] = await Promise.all([open(ana), open(bento)]);
  const herDevice = await ana.socket();
  const pushes = (device, kind) =>
    device.frames.filter(({ payload }) => payload?.kind === kind).length;
  await dealt(his, 1, 5);
  await drag(topCard(his), LEFT);
  await see(his, t('chats.consentNotice'));
  await eventually(() => pushes(herDevice, 'match'), 1);
  await checkScreen(his, 'pt-match');

  await tap(his, t('matchMoment.later'));
  await see(his, t('deck.paused.title'));
  await tap(hers, t('matchMoment.open'));
  await fill(hers, t('chats.composer.label'), 'Vamos ao ato no domingo?');
  await tap(hers, t('chats.composer.send'));
  await see(his, t('deck.empty.title'));

  const hisDevice = await bento.socket();
  await openTab(his, 'Chats');
  for (const wait of [3 * DAY + HOUR, HOUR]) {
    world.clock.advance(wait);
    await world.runJobs();
  }
  await see(his, t('chats.preview.waitingForReply'));
  await hisDevice.flush();
  assert.equal(pushes(hisDevice, 'reminder'), 1);
  noteMail(bento.email, (mail) => mail.background);

  await tap(his, /^Ana, /);
  await tap(his, t('chats.menu.label'));
  await tap(his, starting(t('chats.menu.farewell')));
  await tap(his, t('chats.farewell.confirm'));
  for (const page of [hers, his]) {
    await bubble(page, t('chats.farewell.text')).waitFor();
    await see(page, t('chats.errors.closed'));
    assert.equal(await control(page, t('chats.composer.label'), 'textbox').count(), 0);
  }
  await checkScreen(hers, 'pt-farewell');
  await tap(his, t('common.back'));
  await control(his, new RegExp(`^Ana, .*${t('chats.preview.spokenClosed')}`)).waitFor();
});

test('Check 12: a reported room message is hidden, its sender blocked, and staff see the case', async () => {
  const [ana, beto, gone, moderator] = await Promise.all(
    ['Ana', 'Beto', 'Cida', 'Mô'].map((name) => member(name)),
  );
  await world.promote(moderator);
  const target = { roomId: (await ok(ana.get('/rooms'))).items[0].id };
  for (const one of [beto, gone]) await (await one.socket()).ask({ type: 'room.join', ...target });
  await say(gone, target, 'Até logo');
  await say(beto, target, 'Uma grosseria', 'Mais uma');
  await ok(gone.delete('/account', { confirm: 'DELETE' }));

  const page = await open(ana);
  await openTab(page, 'Rooms');
  await tap(page, starting(t('rooms.builtIn.welcome.theme')));
  await tap(page, t('rooms.join'));
  await bubble(page, `${t('names.deleted')}: Até logo`).waitFor();
  await control(page, t('chats.message.options', { name: 'Beto' }))
    .first()
    .click();
  await tap(page, new RegExp(`^(${t('report.message')}|${t('report.person', { name: 'Beto' })})`));
  await tap(page, t('reportReasons.harassment'), 'radio');
  await tap(page, t('report.send'));
  await page.getByText('Uma grosseria').waitFor({ state: 'detached' });
  await tap(page, t('report.block.label', { name: 'Beto' }));
  await page.getByText('Mais uma').waitFor({ state: 'detached' });

  const staff = await open(moderator);
  await openTab(staff, 'You');
  await tap(staff, starting(t('you.queue.title')));
  await tap(staff, /^Beto/);
  await see(staff, 'Uma grosseria');
  await checkScreen(staff, 'pt-case');
});
