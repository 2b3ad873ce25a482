// A session that the device has let go of, but the server may not know it. Only the token's hash is
// kept, which can end that session and cannot use it.
import { ignoreFailure } from './storageKeys';

// Secure storage takes about 2 kB, and no new session can begin without a connection.
const MOST_KEPT = 10;

const keep = (device, toKeep) =>
  device.memory.change(({ toRevoke = [] }) => {
    const kept = toKeep(toRevoke).slice(-MOST_KEPT);
    return { toRevoke: kept.length ? kept : undefined };
  });

export async function revokeLater(device, token) {
  const digest = await ignoreFailure(device.sha256(token));
  if (digest) await keep(device, (digests) => [...digests, digest]);
  return digest;
}

export const markRevoked = (device, digest) =>
  keep(device, (digests) => digests.filter((other) => other !== digest));

/** Resolves to whether the server could not be reached. */
export const sendRevocations = (device) =>
  device.inTurn('revocations', async () => {
    for (const tokenSha256 of (await device.memory.read()).toRevoke ?? []) {
      const body = { tokenSha256 };
      const { error } = await device.http.request({ method: 'POST', path: '/auth/revoke', body });
      if (error) return error.code === 'offline';
      await markRevoked(device, tokenSha256);
    }
    return false;
  });
