import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '@left-leaning-dating/rules';
import sharp from 'sharp';
import { ok } from '../backend/test/support/client.js';
import {
  differenceOf,
  distinctPicture,
  plainPicture,
  voiceClip,
} from '../backend/test/support/pictures.js';
import { addPhotos, control, fill, see, seeAlert, tap } from './support/controls.js';
import { checkScreen, eventually, hear, settle } from './support/index.js';
import { accountOf, startEditorStage } from './support/profile.js';

const { world, openEditor } = await startEditorStage();

const photoIds = async (member) => (await accountOf(member)).photos.map(({ id }) => id);

async function deletePhoto(page, name) {
  await tap(page, name);
  await tap(page, 'Delete photo');
  await tap(page, 'Delete');
}

test('no change to the photos is public before Save, and one that fails is said beside it', async () => {
  const member = await world.member();
  const page = await openEditor(member, {
    prepare: (page) => page.routeWebSocket('**/socket', () => {}),
  });
  await addPhotos(page, await distinctPicture(3));
  await control(page, 'Photo 2, not saved yet').waitFor();
  await deletePhoto(page, /^Photo 1, approved/);
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Edit profile');
  assert.deepEqual(await photoIds(member), [member.photoId]);

  await addPhotos(page, Buffer.from('not a picture'));
  await seeAlert(page, "We couldn't read that picture");
  await addPhotos(page, await plainPicture({ width: 1, height: 1 }));
  await seeAlert(page, 'That picture is too small');
  await addPhotos(page, await distinctPicture(3), await distinctPicture(4));
  await tap(page, 'Photo 3, not saved yet');
  await checkScreen(page, 'photo-menu');
  await tap(page, 'Make it the main photo');
  await deletePhoto(page, 'Photo 2, approved');

  await page.route('**/media?*', (route) => route.abort(), { times: 1 });
  await tap(page, 'Save');
  await seeAlert(page, 'Not all of your photo changes were saved');
  await see(page, 'Photo 2 was not sent');
  await checkScreen(page, 'photo-not-sent');
  assert.deepEqual(await photoIds(member), [member.photoId]);
  await tap(page, 'Save');
  await hear(page, 'Profile saved.');
  await hear(page, 'Photo 2, approved');
  const { photos } = await accountOf(member);
  assert.equal(photos.length, 2);
  assert.ok(
    (await differenceOf(await ok(world.visitor.get(photos[0].url)), await distinctPicture(4))) < 5,
  );
});

test("a wide photo is cropped to the card's shape, and what is clear in it turns white", async () => {
  const member = await world.member({ photo: false });
  const page = await openEditor(member);
  const person = await distinctPicture(5, { width: 450, height: 300 });
  const wide = sharp({ create: { width: 1200, height: 600, channels: 4, background: '#0000' } });
  const withPersonAt = (picture, left) =>
    picture
      .composite([{ input: person, left, top: 300 }])
      .png()
      .toBuffer();
  await addPhotos(page, await withPersonAt(wide, 750));
  await control(page, 'Use this part').and(page.locator(':enabled')).waitFor();
  await checkScreen(page, 'photo-crop');
  await tap(page, 'Show more of the right');
  const { x, y, width, height } = await page.getByTestId('cropper').boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await tap(page, 'Use this part');
  await control(page, /^Photo 1, not saved yet/).waitFor();
  await tap(page, 'Save');
  await hear(page, 'Photo 1, approved');

  const stored = await ok(world.visitor.get((await accountOf(member)).photos[0].url));
  const white = sharp({ create: { width: 450, height: 600, channels: 3, background: '#fff' } });
  const expected = await sharp(await withPersonAt(white, 0))
    .removeAlpha()
    .toBuffer();
  assert.ok(Math.abs((await sharp(stored).metadata()).width - 450) <= 1);
  assert.ok((await differenceOf(stored, expected)) < 5);

  await tap(page, 'Edit profile');
  await tap(page, /^Photo 1, approved/);
  await tap(page, 'Crop');
  await tap(page, 'Zoom in');
  await tap(page, 'Use this part');
  await control(page, /^Photo 1, not saved yet/).waitFor();
  await tap(page, 'Save');
  const widths = async () =>
    Promise.all(
      (await accountOf(member)).photos.map(async ({ url }) =>
        Math.round(
          (
            await sharp((await world.visitor.get(url)).body)
              .metadata()
              .catch(() => ({}))
          ).width / 10,
        ),
      ),
    );
  await eventually(widths, [36]);
});

test('typing during a slow save is kept, with no question', async () => {
  const member = await world.member();
  const page = await openEditor(member);
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.route('**/profile', (route) => held.then(() => route.continue()), { times: 1 });
  await fill(page, 'Bio', 'First');
  await tap(page, 'Save');
  await fill(page, 'Bio', 'First, and more');
  answer();
  await hear(page, 'Profile saved.');
  await settle(page);
  assert.equal(await page.getByText('Discard your changes?').count(), 0);
  await tap(page, 'Save');
  await control(page, 'Preview my card').waitFor();
  assert.equal((await accountOf(member)).profile.bio, 'First, and more');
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

/** How often a second the stored sound crosses zero upwards: a tone's pitch. */
async function pitchOf(url) {
  const sound = await new AudioContext().decodeAudioData(await (await fetch(url)).arrayBuffer());
  const start = sound.sampleRate / 2;
  const half = sound.getChannelData(0).subarray(start, start + sound.sampleRate / 2);
  return 2 * half.filter((sample, at) => sample > 0 && half[at - 1] <= 0).length;
}

test('a take stops at 30 s or on one double tap, is heard, and is stored as MP3 only once saved', async () => {
  const member = await world.member();
  const page = await openEditor(member, {
    prepare: (page) => Promise.all([page.clock.install(), page.addInitScript(toneForMicrophone)]),
  });
  await tap(page, 'Record');
  await see(page, 'The microphone is off for this app');
  await tap(page, 'Record');
  await see(page, /Recording 0:(?!00)\d\d of 0:30/);
  // The second half of the double click comes only once the recorder is ready again.
  await tap(page, 'Stop recording');
  await control(page, 'Record again').and(page.locator(':enabled')).waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await settle(page);
  assert.equal(await control(page, 'Stop recording').count(), 0);
  await tap(page, 'Discard recording');

  await tap(page, 'Record');
  await see(page, /Recording 0:(?!0[01])\d\d of 0:30/);
  await page.clock.fastForward(30 * SECOND);
  await Promise.all([see(page, /^Stop · 0:(?!00)/), tap(page, /^Play your voice clip/)]);
  await checkScreen(page, 'voice-take');
  await tap(page, 'Keep this one');
  assert.equal((await accountOf(member)).voice, null);
  await tap(page, 'Save');
  await tap(page, 'Edit profile');

  const { id, url } = (await accountOf(member)).voice;
  assert.equal((await fetch(world.url + url)).headers.get('content-type'), 'audio/mpeg');
  assert.ok(Math.abs((await page.evaluate(pitchOf, url)) - 440) < 60);
  for (const seconds of [45, 0]) {
    const refusal = await member.upload(await voiceClip(seconds, { claimedSeconds: 10 }), 'voice');
    assert.equal(refusal.status, 400, `a clip of ${seconds} s`);
  }
  await tap(page, 'Delete voice clip');
  await tap(page, 'Delete');
  assert.equal((await accountOf(member)).voice.id, id);
  await tap(page, 'Save');
  await eventually(async () => (await accountOf(member)).voice, null);
});
