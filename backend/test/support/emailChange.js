import { ok } from './client.js';

/** Changes it at once, with both codes. Gives the member with their new email. */
export async function changeEmail(world, member, email) {
  await ok(member.post('/account/email', { email }));
  const codes = { code: world.codeFor(email), currentCode: world.codeFor(member.email) };
  await ok(member.post('/account/email/verify', { email, ...codes }));
  return { ...member, email };
}
