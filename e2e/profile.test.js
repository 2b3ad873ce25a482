import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@left-leaning-dating/rules';
import sharp from 'sharp';
import { ok } from '../backend/test/support/client.js';
import {
  assertBareJpeg,
  distinctPicture,
  gpsPicture,
  METADATA_MARK,
  qrPicture,
  voiceClip,
} from '../backend/test/support/pictures.js';
import { addPhotos, choose, control, fill, see, seeAlert, tap } from './support/controls.js';
import { checkScreen, eventually, hear, reloadOnceKept, startStage } from './support/index.js';
import { LONG_NAME } from './support/members.js';
import { holdPhotoChecks } from './support/photoChecks.js';

const { world, open } = await startStage();

const accountOf = (member) => ok(member.get('/account'));
const photoIds = async (member) => (await accountOf(member)).photos.map(({ id }) => id);

async function openEditor(member, options) {
  const page = await open(member, options);
  await tap(page, /^You/, 'tab');
  await tap(page, 'Edit profile');
  return page;
}

test('Acceptance check 2: set-up with one photo shows checking, then approved, and opens the deck', async (t) => {
  await world.member({ displayName: 'Robin' });
  const member = await world.member({ profile: false });
  const page = await open(member);
  await fill(page, 'Name', 'Zoë 李 🌹');
  await fill(page, 'Height', '17');
  await tap(page, 'Continue');
  await seeAlert(page, 'Please check your gender, height and state.');
  await checkScreen(page, 'setup-errors');
  await tap(page, 'Nonbinary', 'radio');
  await fill(page, 'Height', '1,72');
  await choose(page, 'State', 'Oregon');
  await checkScreen(page, 'setup-about');
  await tap(page, 'Continue');

  await tap(page, 'Life partner', 'checkbox');
  await fill(page, 'Bio', 'Half a thought');
  await reloadOnceKept(page, 'Half a thought');
  assert.equal(await control(page, 'Bio', 'textbox').inputValue(), 'Half a thought');
  await checkScreen(page, 'setup-wishes');
  await tap(page, 'Continue');

  await tap(page, 'Finish');
  await seeAlert(page, 'Add a photo to finish.');
  await checkScreen(page, 'setup-photos');
  const letChecksRun = holdPhotoChecks(t, world);
  await addPhotos(page, await distinctPicture(1));
  await control(page, 'Photo 1, checking').waitFor();
  letChecksRun();
  await control(page, 'Photo 1, approved, main photo').waitFor();
  await tap(page, 'Finish');
  await see(page, 'Meet people nearby?');
  await checkScreen(page, 'location-offer');
  await tap(page, 'Not now');
  await see(page, /^Robin, \d+$/);

  const { displayName, gender, heightCm, state, intentions, bio } = (await accountOf(member))
    .profile;
  assert.deepEqual(
    [displayName, gender, heightCm, state, intentions, bio],
    ['Zoë 李 🌹', 'nonbinary', 172, 'OR', ['life_partner'], 'Half a thought'],
  );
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
  await control(page, /^Photo 1, approved/).waitFor();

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

test('photos are retried, reordered and deleted, with verdicts polled while the socket is down', async () => {
  const member = await world.member();
  const page = await openEditor(member, {
    prepare: (page) => page.routeWebSocket('**/socket', () => {}),
  });
  await addPhotos(page, Buffer.from('not a picture'));
  await seeAlert(page, "We couldn't read that picture");

  await page.route('**/media?*', (route) => route.abort(), { times: 1 });
  await addPhotos(page, await distinctPicture(3, { width: 2400, height: 1200 }));
  await see(page, 'Photo 2 was not sent');
  await checkScreen(page, 'photo-not-sent');
  await tap(page, 'Retry photo 2');
  await tap(page, 'Photo 2, approved');
  await checkScreen(page, 'photo-menu');
  const [first, second] = await photoIds(member);
  await tap(page, 'Make it the main photo');
  await eventually(() => photoIds(member), [second, first]);

  await tap(page, 'Photo 2, approved');
  await tap(page, 'Delete photo');
  await control(page, 'Keep it').waitFor();
  await checkScreen(page, 'photo-delete');
  await tap(page, 'Delete');
  await eventually(() => photoIds(member), [second]);
});

test('a held photo says so, and a rejected one gives its reason and a way to ask again', async () => {
  const [member, moderator] = await world.members(2);
  await world.promote(moderator);
  const page = await openEditor(member);
  await addPhotos(page, await qrPicture(4));
  await see(page, 'Photo 2 is waiting for a moderator');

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

// The browser's real recorder, fed a tone. The first request for the microphone is refused.
function toneForMicrophone() {
  let asked = 0;
  navigator.mediaDevices.getUserMedia = async () => {
    if (asked++ === 0) throw new DOMException('Refused', 'NotAllowedError');
    const audio = new AudioContext();
    const [tone, output] = [audio.createOscillator(), audio.createMediaStreamDestination()];
    tone.connect(output);
    tone.start();
    return output.stream;
  };
}

test('a refused microphone is explained; a recording stops at 30 s, plays and is deleted', async () => {
  const member = await world.member();
  const page = await openEditor(member, {
    prepare: (page) => Promise.all([page.clock.install(), page.addInitScript(toneForMicrophone)]),
  });
  await tap(page, 'Record');
  await see(page, 'The microphone is off for this app');
  await tap(page, 'Record');
  await see(page, /Recording 0:(?!0[01])\d\d of 0:30/);
  await checkScreen(page, 'voice-recording');
  await page.clock.fastForward(30 * SECOND);

  const play = control(page, /^Play your voice clip/);
  await Promise.all([see(page, /^Stop · 0:(?!00)/), play.click()]);
  // The clip is as long as the check above took.
  await play.waitFor({ timeout: 60 * SECOND });
  await checkScreen(page, 'voice-saved');
  const { voiceId } = (await accountOf(member)).profile;
  for (const seconds of [45, 0]) {
    const refusal = await member.upload(await voiceClip(seconds, { claimedSeconds: 10 }), 'voice');
    assert.ok(refusal.status >= 400 && refusal.status < 500, `a clip of ${seconds} s`);
  }
  assert.equal((await accountOf(member)).profile.voiceId, voiceId);

  await tap(page, 'Delete voice clip');
  await tap(page, 'Delete');
  await eventually(async () => (await accountOf(member)).profile.voiceId, null);
});
