// Each kind holds one packet of silence, which is repeated for the length of the clip.
const KINDS = {
  m4a: {
    format: 'Mp4OutputFormat',
    codec: 'aac',
    packet: Uint8Array.of(0x01, 0x18, 0x20, 0x07),
    packetSeconds: 1024 / 44100,
    config: { codec: 'mp4a.40.2', sampleRate: 44100, description: Uint8Array.of(0x12, 0x08) },
  },
  webm: {
    format: 'WebMOutputFormat',
    codec: 'opus',
    packet: Uint8Array.of(0xf8, 0xff, 0xfe),
    packetSeconds: 0.02,
    config: {
      codec: 'opus',
      sampleRate: 48000,
      description: Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1'),
    },
  },
  wav: {
    format: 'WavOutputFormat',
    codec: 'pcm-s16',
    packet: new Uint8Array(1600),
    packetSeconds: 0.1,
    config: { codec: 'pcm-s16', sampleRate: 8000 },
  },
};

/**
 * A silent clip: `m4a` as phones record it, `webm` as browsers do, or `wav`. With `claimedSeconds`
 * its header and timestamps lie about its length. `artist` is written as a tag.
 */
export async function voiceClip(
  seconds = 3,
  { kind = 'm4a', claimedSeconds = seconds, artist, container, ...formatOptions } = {},
) {
  const bunny = await import('mediabunny');
  const { format, codec, packet, packetSeconds, config } = KINDS[kind];
  const output = new bunny.Output({
    format: new bunny[container ?? format](formatOptions),
    target: new bunny.BufferTarget(),
  });
  const source = new bunny.EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  if (artist) output.setMetadataTags({ artist });
  await output.start();
  const count = Math.max(1, Math.round(seconds / packetSeconds));
  const step = claimedSeconds / count;
  for (let index = 0; index < count; index++) {
    await source.add(new bunny.EncodedPacket(packet, 'key', index * step, step), {
      decoderConfig: { ...config, numberOfChannels: 1 },
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** A browser's recording as the first release stored it. */
export const opusInMp4 = () => voiceClip(3, { kind: 'webm', container: 'Mp4OutputFormat' });
