import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { reservePort } from '../../../test/support/ports.js';
import { NO_SEAWEED, startSeaweed } from '../../../test/support/seaweed.js';
import { bucketFiles } from './bucket.js';
import { folderFiles } from './folder.js';

const BYTES = randomBytes(300_000);
const UNAVAILABLE = { code: 'unavailable' };

function behavesAsAStore(open) {
  test('gives back what was put, until it is removed', async () => {
    for (const key of ['a-Z_9.jpg', 'nested/under/key']) {
      await open().put(key, BYTES);
      assert.deepEqual(await open().get(key), BYTES);
      await open().remove(key);
      assert.equal(await open().get(key), null);
    }
  });

  test('a key that was never put reads as null, and can be removed', async () => {
    assert.equal(await open().get('never/put'), null);
    await open().remove('never/put');
  });

  test('refuses a key that could leave the store', async () => {
    for (const key of ['../up', '/root', 'a/../b', 'a?b', '']) {
      await assert.rejects(open().get(key), /Not a media key/);
    }
  });
}

async function assertUnavailable(files) {
  await assert.rejects(files.put('key', BYTES), UNAVAILABLE);
  await assert.rejects(files.get('key'), UNAVAILABLE);
  await assert.rejects(files.remove('key'), UNAVAILABLE);
}

describe('a folder', () => {
  let root;
  before(async () => (root = await mkdtemp(join(tmpdir(), 'files-'))));
  after(() => rm(root, { recursive: true }));

  behavesAsAStore(() => folderFiles(join(root, 'media')));

  test('is unavailable while it cannot be used, and recovers', async () => {
    const dir = join(root, 'blocked');
    const files = folderFiles(dir);
    await writeFile(dir, 'a file where the folder belongs');
    await assertUnavailable(files);
    await rm(dir);
    await files.put('key', BYTES);
    assert.deepEqual(await files.get('key'), BYTES);
  });

  test('a write that fails leaves no partial file', async () => {
    const dir = join(root, 'taken');
    await mkdir(join(dir, 'key'), { recursive: true });
    await assert.rejects(folderFiles(dir).put('key', BYTES), UNAVAILABLE);
    assert.deepEqual(await readdir(dir), ['key']);
  });
});

describe('a bucket in SeaweedFS', { skip: NO_SEAWEED }, () => {
  let seaweed;
  before(async () => (seaweed = await startSeaweed()));
  after(() => seaweed?.stop());

  behavesAsAStore(() => bucketFiles(seaweed.bucket));

  test('is unavailable with the wrong secret', () =>
    assertUnavailable(bucketFiles({ ...seaweed.bucket, secretKey: 'wrong' })));

  test('a bucket that does not exist is a fault, not a missing file', async () => {
    const files = bucketFiles({ ...seaweed.bucket, url: `${seaweed.bucket.url}-misspelt` });
    await assert.rejects(files.get('key'), UNAVAILABLE);
  });
});

test('a bucket that is down, or never answers, is unavailable', async (t) => {
  const silent = createServer(() => {}).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  t.after(() => silent.close().closeAllConnections());
  for (const port of [await reservePort(), silent.address().port]) {
    const url = `http://127.0.0.1:${port}/media`;
    await assertUnavailable(bucketFiles({ url, accessKey: 'a', secretKey: 'b', timeoutMs: 100 }));
  }
});

test('a bucket that drops a connection or is busy is asked again, and one that refuses is not', async (t) => {
  const answers = [null, 503, 200, 403, 200];
  const flaky = createServer((request, response) => {
    const status = answers.shift();
    if (status) response.writeHead(status).end('kept');
    else request.destroy();
  }).listen(0, '127.0.0.1');
  await once(flaky, 'listening');
  t.after(() => flaky.close().closeAllConnections());
  const url = `http://127.0.0.1:${flaky.address().port}/media`;
  const files = bucketFiles({ url, accessKey: 'a', secretKey: 'b' });
  assert.equal(String(await files.get('key')), 'kept');
  await assert.rejects(files.get('key'), UNAVAILABLE);
  assert.deepEqual(answers, [200]);
});
