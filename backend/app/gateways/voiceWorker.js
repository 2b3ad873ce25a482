import { LIMITS, phrase } from '@left-leaning-dating/rules';
import * as bunny from 'mediabunny';
import { AppError } from '../errors.js';
import { opusToMp3 } from './opusToMp3.js';

// The reader and the Opus decoder would print pieces of a damaged upload into the server's log.
bunny.Logging.level = bunny.LogLevel.Silent;
console.error = () => {};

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

/** Writes packets into a fresh file of a container's format, as they are. */
const copyingTo = (makeFormat) => async (packets, codec, decoderConfig) => {
  const output = new bunny.Output({ format: makeFormat(), target: new bunny.BufferTarget() });
  const source = new bunny.EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) await source.add(packet, { decoderConfig });
  await output.finalize();
  return output.target.buffer;
};

/** By codec: what a clip is stored as, and how it is written. */
const STORED = {
  aac: ['audio/mp4', copyingTo(() => new bunny.Mp4OutputFormat({ fastStart: 'in-memory' }))],
  mp3: ['audio/mpeg', copyingTo(() => new bunny.Mp3OutputFormat())],
  'pcm-s16': ['audio/wav', copyingTo(() => new bunny.WavOutputFormat())],
  opus: ['audio/mpeg', (packets) => opusToMp3(packets.map(({ data }) => data))],
};

const unsupported = () => new AppError('unsupported_media', 'voice.errors.format');
const empty = () => new AppError('invalid', 'voice.errors.empty');
const tooLong = () =>
  new AppError('invalid', phrase('voice.errors.tooLong', { most: LIMITS.voiceSeconds }));

async function copySound(input) {
  if (!(await input.canRead()) || (await input.getPrimaryVideoTrack())) throw unsupported();
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw empty();
  const codec = await track.getCodec();
  if (!STORED[codec]) throw unsupported();
  const decoderConfig = await track.getDecoderConfig();

  const packets = [];
  let seconds = 0;
  for await (const packet of new bunny.EncodedPacketSink(track).packets()) {
    const duration = soundSeconds(packet, { codec, sampleRate: decoderConfig.sampleRate });
    packets.push(new bunny.EncodedPacket(packet.data, 'key', seconds, duration));
    seconds += duration;
    if (seconds > LONGEST_SECONDS) throw tooLong();
  }
  if (seconds < SHORTEST_SECONDS) throw empty();
  const [contentType, write] = STORED[codec];
  return {
    bytes: await write(packets, codec, decoderConfig),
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
    return { refusal: { code: error.code, phrase: error.phrase } };
  }
}
