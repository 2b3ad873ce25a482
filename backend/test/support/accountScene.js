// The scene's rows about accounts: devices, mailboxes and corrections.
import { hashEmail } from '../../app/services/common/hashes.js';
import { ok } from './client.js';

export async function addAccountWork(world, { member, passed, moderator }) {
  const { db } = world.ctx;
  const [userId, now] = [passed.id, world.clock.now()];
  await ok(passed.post('/hidden-from', { email: moderator.email, label: 'My boss' }));
  const asking = { email: member.email, clientId: 'tablet' };
  await ok(world.visitor.post('/auth/code', asking));
  await ok(world.visitor.post('/auth/verify', { ...asking, code: world.codeFor(member.email) }));
  const emailHash = hashEmail(world.ctx, `old.${passed.email}`);
  await db.insert('formerMailboxes', { userId, emailHash, leftAt: now });
  await db.insert('emailChanges', {
    userId,
    id: userId,
    email: 'x',
    tokenHash: '',
    dueAt: now * 2,
  });
  await db.insert('corrections', { id: userId, userId, kind: 'email', seen: 0, createdAt: now });
}
