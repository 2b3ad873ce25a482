import { LIMITS } from '@left-leaning-dating/rules';
import * as bunny from 'mediabunny';
import { AppError } from '../errors.js';

// It would print pieces of a damaged upload into the server's log.
bunny.Logging.level = bunny.LogLevel.Silent;

// Codecs pad a recording by a few frames.
const LONGEST_SECONDS = LIMITS.voiceSeconds + 0.5;
const SHORTEST_SECONDS = 0.25;

// Milliseconds in an Opus frame, by the top five bits of a packet (RFC 6716, section 3.1).
const OPUS_FRAME_MS = [
  ...Array(3).fill([10, 20, 40, 60]),
  ...Array(2).fill([10, 20]),
  ...Array(4).fill([2.5, 5, 10, 20]),
].flat();

function opusSeconds([first, second]) {
  const frames = [1, 2, 2, second & 63][first & 3];
  return (OPUS_FRAME_MS[first >> 3] * frames) / 1000;
}

/** How long a packet sounds. A container's timestamps can lie; the codec's frames cannot. */
function soundSeconds({ data, duration }, { codec, sampleRate }) {
  if (codec === 'opus') return opusSeconds(data);
  if (codec !== 'aac') return duration;
  // High-efficiency AAC packs twice the samples, which often only its timestamps show.
  return (Math.round((duration * sampleRate) / 1024) === 2 ? 2048 : 1024) / sampleRate;
}

function containerFor(codec) {
  // Browsers record Opus in WebM, which iPhones do not open, so it moves to MP4 too.
  if (codec === 'aac' || codec === 'opus') {
    return ['audio/mp4', new bunny.Mp4OutputFormat({ fastStart: 'in-memory' })];
  }
  if (codec === 'mp3') return ['audio/mpeg', new bunny.Mp3OutputFormat()];
  if (codec === 'pcm-s16') return ['audio/wav', new bunny.WavOutputFormat()];
  throw unsupported();
}

const unsupported = () =>
  new AppError('unsupported_media', 'That is not a voice clip in AAC, Opus, MP3 or WAV.');

const empty = () => new AppError('invalid', 'That recording is empty. Record it again.');

async function copySound(input) {
  if (!(await input.canRead()) || (await input.getPrimaryVideoTrack())) throw unsupported();
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw empty();
  const codec = await track.getCodec();
  const [contentType, format] = containerFor(codec);
  const decoderConfig = await track.getDecoderConfig();

  const output = new bunny.Output({ format, target: new bunny.BufferTarget() });
  const source = new bunny.EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  let seconds = 0;
  for await (const packet of new bunny.EncodedPacketSink(track).packets()) {
    const duration = soundSeconds(packet, { codec, sampleRate: decoderConfig.sampleRate });
    await source.add(new bunny.EncodedPacket(packet.data, 'key', seconds, duration), {
      decoderConfig,
    });
    seconds += duration;
    if (seconds > LONGEST_SECONDS) {
      throw new AppError(
        'invalid',
        `A voice clip can last at most ${LIMITS.voiceSeconds} seconds.`,
      );
    }
  }
  if (seconds < SHORTEST_SECONDS) throw empty();
  await output.finalize();
  return {
    bytes: output.target.buffer,
    contentType,
    seconds: Math.min(LIMITS.voiceSeconds, Math.max(1, Math.round(seconds))),
  };
}

/** One task of the voice pool. A refusal is returned, since an error loses its class between threads. */
export default async function copyClip(bytes) {
  try {
    if (bytes.length === 0) throw empty();
    const { MP4, QTFF, WEBM, MATROSKA, OGG, WAVE, MP3, ADTS } = bunny;
    const formats = [MP4, QTFF, WEBM, MATROSKA, OGG, WAVE, MP3, ADTS];
    return {
      clip: await copySound(new bunny.Input({ source: new bunny.BufferSource(bytes), formats })),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}
