import { SECOND } from '@left-leaning-dating/rules';
import { AwsClient } from 'aws4fetch';
import pRetry from 'p-retry';
import { fileStore } from './store.js';

const RETRIES = {
  retries: 2,
  minTimeout: 100,
  randomize: true,
  // A refusal would only be repeated, and after a timeout someone has waited long enough.
  shouldRetry: ({ name, status }) =>
    name !== 'TimeoutError' && (!status || status === 429 || status >= 500),
};

/** Media in an S3-compatible bucket. `url` includes the bucket: `https://s3.example.org/media`. */
export function bucketFiles({ url, accessKey, secretKey, region, timeoutMs = 10 * SECOND }) {
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region: region || 'us-east-1',
    service: 's3',
  });

  /** The answer's body, or null where there is no such object. */
  async function attempt(method, key, body) {
    const request = await client.sign(`${url.replace(/\/+$/, '')}/${key}`, { method, body });
    // The signal goes to `fetch` itself: on the signed request it is lost once that is collected.
    const response = await fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    // A missing bucket is a 404 too, but that is a fault and must not read as a deleted photo.
    const code = /<Code>(\w+)<\/Code>/.exec(answer.toString())?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw Object.assign(new Error(`The bucket refused a ${method}.`), {
      status: response.status,
      code: code ?? `HTTP ${response.status}`,
    });
  }

  // Each of these can be repeated without harm.
  const call = (...request) => pRetry(() => attempt(...request), RETRIES);

  return fileStore({
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    get: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key)),
  });
}
