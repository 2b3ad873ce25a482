import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { plainPicture, voiceClip } from '../../test/support/pictures.js';
import { AppError } from '../errors.js';
import { cleanVoice } from './voice.js';

const STORED_AS = { m4a: 'audio/mp4', webm: 'audio/mpeg', wav: 'audio/wav' };

for (const [kind, type] of Object.entries(STORED_AS)) {
  test(`a ${kind} clip keeps its sound, loses its tags and is measured`, async () => {
    const upload = await voiceClip(7, { kind, artist: 'Private Person', claimedSeconds: 2 });
    assert.ok(upload.includes('Private Person'));
    const { bytes, contentType, seconds } = await cleanVoice(upload);
    assert.deepEqual([contentType, seconds, bytes.includes('Private Person')], [type, 7, false]);
    const stored = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    assert.ok(Math.abs((await stored.computeDuration()) - 7) < 0.1);
  });

  test(`a ${kind} clip may run to 30.5 seconds and no further`, async () => {
    assert.equal((await cleanVoice(await voiceClip(30.4, { kind }))).seconds, 30);
    await assert.rejects(cleanVoice(await voiceClip(30.6, { kind })), {
      code: 'invalid',
      message: /30 seconds/,
    });
  });
}

test('a file that is no clip, or is cut short, is refused', async () => {
  await assert.rejects(cleanVoice(Buffer.alloc(0)), { code: 'invalid', message: /empty/ });
  await assert.rejects(cleanVoice(await plainPicture()), { code: 'unsupported_media' });
  await assert.rejects(cleanVoice((await voiceClip()).subarray(0, 200)), { code: 'invalid' });
});

test('a clip that claims billions of samples is refused, and the next clip is served', async () => {
  const clip = await voiceClip(1, { fastStart: 'fragmented' });
  // A run of samples with no fields of their own, so that their count is bounded by nothing.
  clip.write('\0\0\0\x01\x7f\xff\xff\xff', clip.indexOf('trun') + 4, 'latin1');
  await assert.rejects(cleanVoice(clip), { code: 'invalid', message: /damaged/ });
  assert.equal((await cleanVoice(await voiceClip(2))).seconds, 2);
});

test('a clip with damaged bytes is either cleaned or refused with a typed error', async () => {
  const clips = await Promise.all(['m4a', 'webm'].map((kind) => voiceClip(0.5, { kind })));
  const property = fc.asyncProperty(
    fc.constantFrom(...clips),
    fc.nat(),
    fc.nat(255),
    (clip, at, value) =>
      cleanVoice(Buffer.from(clip).fill(value, at % clip.length, (at % clip.length) + 1)).then(
        ({ seconds }) => assert.ok(seconds >= 1 && seconds <= 30),
        (error) => assert.ok(error instanceof AppError, error),
      ),
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
