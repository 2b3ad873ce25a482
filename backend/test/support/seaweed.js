import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { bucketFiles } from '../../app/gateways/files/bucket.js';
import { reservePort } from './ports.js';
import { eventually, findProgram } from './programs.js';

const WEED = findProgram('weed');

/** A reason to skip, or false where SeaweedFS is installed. */
export const NO_SEAWEED = !WEED && 'needs SeaweedFS: put its `weed` program on PATH';

const KEYS = { accessKey: 'test-access', secretKey: 'test-secret' };
const PARTS = ['master', 'volume', 'filer', 's3'];

/** A real S3-compatible store on loopback, with one empty bucket. */
export async function startSeaweed() {
  const dir = await mkdtemp(join(tmpdir(), 'seaweed-'));
  const identity = {
    name: 'test',
    credentials: [KEYS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));
  const names = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = Object.fromEntries(
    await Promise.all(names.map(async (name) => [name, await reservePort()])),
  );
  const flags = {
    ...ports,
    dir,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': join(dir, 's3.json'),
    's3.port.iceberg': 0,
    's3.localSocket': join(dir, 's3.sock'),
    'filer.localSocket': join(dir, 'filer.sock'),
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 30,
    'volume.minFreeSpace': 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const server = spawn(WEED, ['-logtostderr', 'server', ...args], { cwd: dir, stdio: 'ignore' });
  const exited = once(server, 'exit');

  async function stop() {
    server.kill('SIGKILL');
    await exited;
    // No flag moves these.
    const sockets = PARTS.map(
      (part) => `/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`,
    );
    for (const path of [dir, ...sockets]) await rm(path, { recursive: true, force: true });
  }

  const bucket = { url: `http://127.0.0.1:${ports['s3.port']}/media`, ...KEYS };
  const admin = new AwsClient({
    accessKeyId: KEYS.accessKey,
    secretAccessKey: KEYS.secretKey,
    service: 's3',
    retries: 0,
  });
  try {
    await eventually(
      'SeaweedFS makes a bucket',
      async () => (await admin.fetch(bucket.url, { method: 'PUT' })).ok,
    );
    // For some seconds after it starts, it takes one write and stalls the rest.
    const files = bucketFiles({ ...bucket, timeoutMs: 1000 });
    await eventually('SeaweedFS stores files', () =>
      Promise.all(['a', 'b', 'c'].map((key) => files.put(`probe-${key}`, Buffer.alloc(9999)))),
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { bucket, stop };
}
