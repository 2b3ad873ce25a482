// The scene's rows about accounts: devices, mailboxes and corrections.
import { setEmail } from '../../app/services/operator/corrections.js';
import { ok } from './client.js';

export async function addAccountWork(world, { member, passed, moderator }) {
  await ok(passed.post('/hidden-from', { email: moderator.email, label: 'My boss' }));
  const asking = { email: member.email, clientId: 'tablet' };
  await ok(world.visitor.post('/auth/code', asking));
  await ok(world.visitor.post('/auth/verify', { ...asking, code: world.codeFor(member.email) }));
  await setEmail(world.ctx, passed.email, `moved.${passed.email}`);
  passed.email = `moved.${passed.email}`;
  const email = `later.${passed.email}`;
  await ok(passed.post('/account/email', { email }));
  await ok(passed.post('/account/email/verify', { email, code: world.codeFor(email) }));
}
