// A small community with something in every table.
import { addAccountWork } from './accountScene.js';
import { clientOf, ok } from './client.js';
import { addDeckTraces } from './deckTraces.js';
import { dealEarlier, swipeOn } from './members.js';
import { distinctPicture, voiceClip } from './pictures.js';

let scenes = 0;

/** Stands in for the checker, whose models these tests have no use for. */
export const approvingChecker = {
  inspect: async () => ({
    explicit: 0,
    suggestive: 0,
    youngestAge: null,
    qrCode: false,
    fingerprint: null,
  }),
  warm: async () => {},
  close: async () => {},
};

const reportOn = (reporter, target, context, refId) =>
  ok(
    reporter.post('/reports', {
      targetUserId: target.id,
      context,
      refId,
      reason: 'other',
      note: 'Rude',
    }),
  );

async function addTalk({ member, partner }, matchId) {
  const [mine, theirs] = await Promise.all([member.socket(), partner.socket()]);
  const say = async (socket, where, text) =>
    (await socket.ask({ type: 'message.send', ...where, text })).message;
  const message = await say(mine, { matchId }, `Olá 🌹 'quoted'; "twice" \\ \n next line`);
  await say(theirs, { matchId }, 'Hello');
  for (const socket of [mine, theirs]) await socket.ask({ type: 'room.join', roomId: 'books' });
  const roomMessage = await say(theirs, { roomId: 'books' }, 'Read anything good?');
  await Promise.all([mine.close(), theirs.close()]);
  return { message, roomMessage };
}

async function addStaffWork(world, { member, partner, moderator, suspended }, roomMessage) {
  await world.promote(moderator);
  await world.ctx.db.update('media', { id: suspended.photoId }, { fingerprint: 'f'.repeat(64) });
  await reportOn(member, partner, 'room', roomMessage.id);
  await reportOn(partner, suspended, 'card', null);
  await reportOn(partner, member, 'card', null);
  const { items } = await ok(moderator.get('/moderation/cases'));
  const caseOf = ({ id }) =>
    items.find(({ kind, targetUserId }) => kind === 'report' && targetUserId === id).id;
  const decide = (target, ruling) =>
    ok(
      moderator.post(`/moderation/cases/${caseOf(target)}/decision`, {
        note: 'Against the terms',
        ...ruling,
      }),
    );
  const { content } = await ok(moderator.get(`/moderation/cases/${caseOf(member)}`));
  await decide(member, {
    action: 'remove',
    contentIds: [content.find(({ kind }) => kind === 'bio').id],
  });
  const suspension = await decide(suspended, { action: 'suspend' });
  await ok(moderator.put(`/moderation/cases/${caseOf(partner)}/viewing`));
  return { caseId: caseOf(partner), decisionId: suspension.id };
}

async function addNewcomers(world) {
  const heldEmail = `held${scenes}@example.org`;
  const birthDate = `${new Date(world.clock.now()).getFullYear() - 16}-01-01`;
  const gate = clientOf(world.url, (await world.signIn(heldEmail)).token);
  await ok(gate.post('/auth/birthdate', { birthDate, timeZone: 'UTC', acceptTerms: true }));
  const newcomer = clientOf(world.url, (await world.signIn(`new${scenes}@example.org`)).token);
  await ok(world.visitor.post('/auth/code', { email: `asked${scenes}@example.org` }));
  return { heldEmail, newcomer };
}

export async function setScene(world) {
  const [member, partner, admirer, passed, moderator, suspended] = await world.members(6);
  const people = { member, partner, admirer, passed, moderator, suspended };
  const matchId = await world.match(member, partner);
  await world.like(admirer, member);
  await dealEarlier(world, member, passed, 'dating');
  const pass = await ok(swipeOn(member, passed.id, 'pass'));
  await ok(member.put('/location', { lat: 45.52, lng: -122.68 }));
  await ok(member.put('/filters?mode=friendship', { ageMax: 60, states: ['OR', 'WY'] }));
  await ok(member.put('/devices', { pushToken: `token-${member.id}`, platform: 'ios' }));
  await ok(member.upload(await voiceClip(2), 'voice'));
  await ok(member.upload(await distinctPicture(++scenes, { width: 120, height: 150 })));
  await ok(passed.post('/blocks', { userId: admirer.id }));
  await addAccountWork(world, people);
  const idea = await ok(member.post('/ideas', { title: 'Events', text: 'Picnics' }));
  await ok(partner.put(`/ideas/${idea.id}/vote`));
  const { message, roomMessage } = await addTalk(people, matchId);
  const staffWork = await addStaffWork(world, people, roomMessage);
  const newcomers = await addNewcomers(world);
  await addDeckTraces(world);
  await world.runJobs();
  await world.ctx.db.insertNew('mailings', { userId: member.id, unsubscribeToken: member.id });
  return {
    ...people,
    ...staffWork,
    ...newcomers,
    matchId,
    message,
    roomMessage,
    passId: pass.id,
    ideaId: idea.id,
  };
}
