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

export const RAID_TEXT = 'This place is finished. Join the real movement at example.org/join';

/** Has the member join a room and post each text. Gives the messages. */
export async function postInRoom(member, roomId, ...texts) {
  const link = await member.socket();
  await link.ask({ type: 'room.join', roomId });
  const answers = await Promise.all(
    texts.map((text) => link.ask({ type: 'message.send', roomId, text })),
  );
  await link.close();
  return answers.map(({ message }) => message);
}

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
