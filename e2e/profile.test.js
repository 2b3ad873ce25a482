import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { ok } from '../backend/test/support/client.js';
import {
  assertBareJpeg,
  distinctPicture,
  gpsPicture,
  METADATA_MARK,
  qrPicture,
} from '../backend/test/support/pictures.js';
import { addPhotos, choose, control, fill, see, seeAlert, tap } from './support/controls.js';
import { checkScreen, eventually, hear, reloadOnceKept } from './support/index.js';
import { LONG_NAME } from './support/members.js';
import { holdPhotoChecks } from './support/photoChecks.js';
import { accountOf, startEditorStage } from './support/profile.js';

const { world, open, openEditor } = await startEditorStage();

test('Acceptance check 2: set-up with one photo shows checking, then approved, and opens the deck', async (t) => {
  const values = {
    pronouns: 'she/her',
    causes: ['climate', 'housing', 'labor', 'transit'],
    answers: [{ prompt: 'mayor', text: 'Free buses, and libraries open until midnight.' }],
  };
  await world.member({ displayName: 'Robin', ...values });
  await world.member({ displayName: 'Far away', state: 'NY' });
  const man = await world.member({ gender: 'man' });
  const member = await world.member({ profile: false });
  const page = await open(member);
  await fill(page, 'Name', 'Zoë 李 🌹');
  await fill(page, 'Height', '17');
  await tap(page, 'Continue');
  await seeAlert(page, 'Please check your gender, height and state.');
  await checkScreen(page, 'setup-errors');
  await tap(page, 'Nonbinary', 'radio');
  await fill(page, 'Height', '5.8');
  await choose(page, 'State', 'Oregon');
  await tap(page, 'Continue');
  await seeAlert(page, 'Give it in feet and inches');
  await fill(page, 'Height', '1,72');
  await control(page, 'Continue').dblclick();

  await tap(page, 'Life partner', 'checkbox');
  await tap(page, 'Continue');
  await tap(page, 'Women', 'checkbox');
  await checkScreen(page, 'setup-deck');
  await tap(page, 'Continue');

  for (const cause of ['Housing for all', 'Public transit', 'Peace'])
    await tap(page, cause, 'checkbox');
  await tap(page, 'Choose a prompt');
  await tap(page, 'What gives me hope');
  await fill(page, 'What gives me hope', 'Half a thought');
  await reloadOnceKept(page, 'Half a thought');
  assert.equal(await control(page, 'What gives me hope', 'textbox').inputValue(), 'Half a thought');
  await checkScreen(page, 'setup-card');
  await tap(page, 'Continue');

  await hear(page, 'Step 5 of 6');
  await tap(page, 'Continue');
  await seeAlert(page, 'Add a photo to continue.');
  await checkScreen(page, 'setup-photos');
  const letChecksRun = holdPhotoChecks(t, world);
  await addPhotos(page, await distinctPicture(1));
  await control(page, /^Photo 1, checking/).waitFor();
  letChecksRun();
  await control(page, 'Photo 1, approved, main photo').waitFor();
  await tap(page, 'Continue');

  await tap(page, 'Start hidden', 'switch');
  await fill(page, 'Emails', 'Boss <boss@example.org>');
  await tap(page, 'Finish');
  await seeAlert(page, 'You typed emails that are not on your list yet');
  await tap(page, 'Add to the list');
  await control(page, 'Remove Boss').waitFor();
  await checkScreen(page, 'setup-privacy');
  const { card, shown } = await ok(member.get('/deck?mode=dating'));
  assert.deepEqual([card, shown], [null, 0], 'no card is spent before the end');
  await ok(man.put('/filters?mode=dating', { genders: ['nonbinary'] }));
  assert.equal((await ok(man.get('/deck?mode=dating'))).state, 'empty');
  await tap(page, 'Finish');
  await see(page, 'Meet people nearby?');
  await checkScreen(page, 'location-offer');
  await tap(page, 'Not now');
  await see(page, /^Robin, \d+$/);
  const shared = control(page, 'You both care about', 'heading').locator('..');
  assert.match(await shared.innerText(), /about\W+Housing for all\W+Public transit$/);
  await checkScreen(page, 'card-values');

  const { profile } = await accountOf(member);
  const { genders, states } = await ok(member.get('/filters?mode=friendship'));
  assert.deepEqual(
    [genders, states],
    [['woman'], ['OR']],
    'a mode that is off starts from the same',
  );
  assert.deepEqual(profile, {
    ...profile,
    displayName: 'Zoë 李 🌹',
    gender: 'nonbinary',
    heightCm: 172,
    intentions: ['life_partner'],
    answers: [{ prompt: 'hope', text: 'Half a thought' }],
    hidden: true,
    mail: true,
    language: 'en',
  });
});

test('Acceptance check 9: a photo with GPS metadata is sent and stored without it', async () => {
  const member = await world.member({ photo: false });
  const original = await gpsPicture(2);
  assert.ok(original.includes(METADATA_MARK));
  const page = await openEditor(member, {
    prepare: (page) =>
      page.addInitScript(() => {
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
          if (body instanceof FormData) window.sentFile = body.get('file');
          return send.call(this, body);
        };
      }),
  });
  await addPhotos(page, original);
  await control(page, /^Photo 1/).waitFor();
  await tap(page, 'Save');
  await hear(page, 'Photo 1, approved');

  const sent = Buffer.from(
    await page.evaluate(async () => [...new Uint8Array(await window.sentFile.arrayBuffer())]),
  );
  const { format, exif, xmp, width, height } = await sharp(sent).metadata();
  assert.deepEqual({ format, exif, xmp }, { format: 'jpeg', exif: undefined, xmp: undefined });
  assert.deepEqual({ width, height }, (await sharp(original).metadata()).autoOrient);
  assert.ok(!sent.includes(METADATA_MARK));

  const [photo] = (await accountOf(member)).photos;
  for (const url of [photo.url, photo.thumbUrl]) assertBareJpeg(await ok(world.visitor.get(url)));
});

test('a held photo says so, and a rejected one gives its reason and a way to ask again', async () => {
  const [member, moderator] = await world.members(2);
  await world.promote(moderator);
  const page = await openEditor(member);
  await addPhotos(page, await qrPicture(4));
  await control(page, /^Photo 2/).waitFor();
  await tap(page, 'Save');
  await see(page, 'Photo 2 is waiting for a moderator');
  await tap(page, 'Edit profile');

  const [held] = (await ok(moderator.get('/moderation/cases?kind=photo'))).items;
  await ok(
    moderator.post(`/moderation/cases/${held.id}/decision`, {
      action: 'remove',
      note: 'No <b>adverts</b>, please.',
    }),
  );
  await see(page, 'A moderator removed this photo.');
  await checkScreen(page, 'photo-rejected');
  await tap(page, 'Ask a person to look again');
  await control(page, 'Photo 2, waiting for a moderator').waitFor();

  await tap(page, 'Back');
  await see(page, 'No <b>adverts</b>, please.');
  await checkScreen(page, 'you-notices');
  await tap(page, 'Got it');
  await eventually(async () => (await accountOf(member)).notices, []);
});

test('a new name and gender keep the matches, move the decks, and leave the old name nowhere', async () => {
  const member = await world.member({ displayName: 'Oldname', state: 'VT' });
  const [first, second, seeker] = await world.members(3);
  for (const other of [first, second]) await world.match(member, other);
  const [{ id: roomId }] = (await ok(member.get('/rooms'))).items;
  for (const person of [first, member]) {
    const socket = await person.socket();
    await socket.ask({ type: 'room.join', roomId });
    await socket.ask({ type: 'message.send', roomId, text: 'Hello' });
    await socket.close();
  }
  await ok(seeker.put('/filters?mode=dating', { genders: ['man'], states: ['VT'] }));
  assert.equal((await ok(seeker.get('/deck?mode=dating'))).state, 'empty');

  const page = await open(member);
  await tap(page, 'Later');
  await tap(page, 'Later');
  await tap(page, /^You/, 'tab');
  await tap(page, 'Edit profile');
  const name = LONG_NAME;
  await fill(page, 'Name', name);
  await tap(page, 'Man', 'radio');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await checkScreen(page, 'edit-profile');
  await tap(page, 'Save');
  await see(page, name);
  await hear(page, 'Profile saved.');
  await checkScreen(page, 'you');
  await tap(page, 'Preview my card');
  await page.getByTestId('card').getByText(name).waitFor();
  await checkScreen(page, 'own-card');

  assert.equal((await ok(member.get('/matches'))).items.length, 2);
  const reads = [
    seeker.get('/deck?mode=dating'),
    first.get('/matches'),
    second.get('/matches'),
    first.get(`/rooms/${roomId}/messages`),
  ];
  for (const seen of await Promise.all(reads.map(ok))) {
    assert.match(JSON.stringify(seen), new RegExp(name));
    assert.doesNotMatch(JSON.stringify(seen), /Oldname/);
  }
});
