// Browsers record Opus, which older iPhones cannot play in any container. MP3 plays everywhere.
import { OpusDecoder } from 'opus-decoder';
import { createMp3Encoder } from 'wasm-media-encoders';

const SAMPLE_RATE = 24_000;
const KILOBITS = 64;

let encoder;

/** The sound of raw Opus packets, in mono, as an MP3 file with no tags. Throws on a damaged packet. */
export async function opusToMp3(packets) {
  encoder ??= await createMp3Encoder();
  const decoder = new OpusDecoder({ channels: 1, sampleRate: SAMPLE_RATE });
  await decoder.ready;
  try {
    const { channelData, errors } = decoder.decodeFrames(packets);
    if (errors.length) throw new Error('An Opus packet is damaged.');
    encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE, bitrate: KILOBITS });
    // The encoder writes each answer over the last.
    return Buffer.concat([encoder.encode(channelData).slice(), encoder.finalize()]);
  } finally {
    decoder.free();
  }
}
