import { ok } from './client.js';

export const reportCard = (reporter, target, more) =>
  ok(
    reporter.post('/reports', {
      targetUserId: target.id,
      context: 'card',
      refId: null,
      reason: 'fake',
      note: '',
      ...more,
    }),
  );

/** A moderator, with short ways to work the queue. */
export async function moderatorIn(world) {
  const member = await world.member();
  await world.promote(member);
  const queue = async () => (await ok(member.get('/moderation/cases'))).items;
  const casesAbout = async (target) =>
    (await queue()).filter(({ targetUserId }) => targetUserId === target.id);
  const read = (id) => ok(member.get(`/moderation/cases/${id}`));
  const decide = (id, ruling) => member.post(`/moderation/cases/${id}/decision`, ruling);
  return {
    ...member,
    queue,
    casesAbout,
    read,
    decide,
    caseAbout: async (target) => read((await casesAbout(target))[0].id),
    ruleOn: async (target, ruling) => ok(decide((await casesAbout(target))[0].id, ruling)),
    reverse: (id) => member.post(`/moderation/decisions/${id}/reversal`, { note: 'A mistake.' }),
  };
}
