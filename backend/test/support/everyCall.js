// One call of every route and socket frame, with what each kind of caller gets, and the community that they need.
import { clientOf, ok } from './client.js';
import { couple } from './couple.js';
import { PLAIN_PROFILE, dealEarlier, swipeOn } from './members.js';
import { voiceClip } from './pictures.js';
import { moderatorIn, reportCard } from './staff.js';

export const CALLERS = ['visitor', 'signUp', 'suspended', 'unrelated', 'member', 'moderator'];

// The status for each of those callers, in that order.
const everyone = (status = 200) => CALLERS.map(() => status);
const ANY_MEMBER = [401, 401, 200, 200, 200, 200];
const ACTIVE = [401, 401, 403, 200, 200, 200];
const OWNER = [401, 401, 403, 404, 200, 404];
const STAFF = [401, 401, 403, 403, 403, 200];

export const SECRETS = { email: 'very.private@example.org', birthDate: '1987-08-19' };
// North of 60, so that the seconds of a timestamp cannot spell it.
export const POSITION = { lat: 61.22, lng: -149.89 };

/** For each route: the statuses, and the path and body where the route's own pattern is not enough. */
export const expectations = (s) => ({
  'GET /*': [everyone(404), '/nothing-here'],
  'GET /site': [everyone()],
  'GET /site/*': [everyone(), '/site/privacy.html'],
  'GET /health': [everyone()],
  'GET /config': [everyone()],
  'GET /openapi.json': [everyone()],
  'GET /socket': [everyone(404)],
  'GET /media/:id/:size': [
    everyone(404),
    `/media/${s.partner.photoId}/full?audience=staff&until=9999999999999&signature=x`,
  ],
  'POST /auth/code': [everyone(), null, { email: SECRETS.email }],
  'POST /auth/verify': [everyone(400), null, { email: SECRETS.email, code: 'abcdef' }],
  'POST /auth/revoke': [everyone(), null, { tokenSha256: '0'.repeat(64) }],

  'GET /account': [ANY_MEMBER],
  'GET /account/export': [ANY_MEMBER],
  'GET /account/export.zip': [ANY_MEMBER],
  'POST /account/appeal': [[401, 401, 200, 403, 403, 403], null, { text: 'Please look again.' }],
  'DELETE /notices/:id': [ACTIVE, '/notices/none'],
  'GET /sessions': [ANY_MEMBER],
  'DELETE /sessions/:id': [[401, 401, 404, 404, 404, 404], '/sessions/none'],
  'POST /account/email': [ACTIVE, null, { email: SECRETS.email }],
  'POST /account/email/verify': [
    [401, 401, 403, 400, 400, 400],
    null,
    { email: SECRETS.email, code: '000000' },
  ],
  'DELETE /account/email': [ANY_MEMBER],
  'GET /keep-email/:id': [everyone(404), '/keep-email/none'],
  'POST /keep-email/:id': [everyone(404), '/keep-email/none'],
  'PUT /devices': [ACTIVE, null, { pushToken: 'token', platform: 'ios' }],
  'DELETE /devices': [ACTIVE],
  'PUT /profile': [ACTIVE, null, PLAIN_PROFILE],
  'PATCH /profile': [ACTIVE, null, { dailyLimit: 3 }],
  'GET /profile/card': [ACTIVE, '/profile/card?mode=dating'],
  'PUT /location': [ACTIVE, null, { lat: 45.01, lng: -123.11 }],
  'GET /filters': [ACTIVE, '/filters?mode=dating'],
  'PUT /filters': [ACTIVE, '/filters?mode=dating', {}],
  'POST /media': [ACTIVE, '/media?kind=voice', s.clipForm],
  'PUT /photos/order': [
    [401, 401, 403, 400, 200, 400],
    null,
    { ids: [s.sparePhotoId, s.member.photoId] },
  ],
  'POST /photos/:id/review': [[401, 401, 403, 404, 409, 404], `/photos/${s.sparePhotoId}/review`],
  'DELETE /media/:id': [OWNER, `/media/${s.sparePhotoId}`],

  'GET /deck': [ACTIVE, '/deck?mode=friendship'],
  'GET /likes': [ACTIVE, '/likes?mode=friendship'],
  'GET /likes/sent': [ACTIVE, '/likes/sent?mode=dating'],
  'POST /swipes/:id/withdraw': [OWNER, `/swipes/${s.passId}/withdraw`],
  'GET /passes': [ACTIVE, '/passes?mode=dating'],
  'GET /people/:id': [OWNER, `/people/${s.partner.id}?mode=dating`],
  'POST /swipes/:id/undo': [OWNER, `/swipes/${s.passId}/undo`],
  'POST /swipes': [
    OWNER,
    null,
    { clientId: 'walk', toId: s.passed.id, mode: 'dating', action: 'like' },
  ],
  'DELETE /location': [ACTIVE],
  'GET /matches': [ACTIVE],
  'GET /matches/:id': [OWNER, `/matches/${s.matchId}`],
  'DELETE /matches/:id': [[401, 401, 403, 404, 409, 404], `/matches/${s.matchId}`],
  'GET /matches/:id/messages': [OWNER, `/matches/${s.matchId}/messages`],
  'POST /matches/:id/read': [OWNER, `/matches/${s.matchId}/read`, { seq: 1 }],
  'GET /notifications': [ANY_MEMBER],
  'POST /notifications/seen': [ANY_MEMBER, null, { ids: ['none'] }],
  'GET /notifications/mail': [ACTIVE],
  'GET /unsubscribe/:id': [everyone(404), '/unsubscribe/none'],
  'POST /unsubscribe/:id': [everyone(404), '/unsubscribe/none'],
  'GET /rooms': [ACTIVE],
  'GET /rooms/:id/messages': [[401, 401, 403, 403, 200, 403], '/rooms/books/messages'],
  'PATCH /rooms/:id': [STAFF, '/rooms/work', { slowHours: 1 }],
  'POST /reports': [
    OWNER,
    null,
    { targetUserId: s.partner.id, context: 'conversation', refId: s.matchId, reason: 'other' },
  ],
  'POST /blocks': [ACTIVE, null, { userId: s.partner.id }],
  'GET /blocks': [ACTIVE],
  'POST /hidden-from': [ACTIVE, null, { email: SECRETS.email, label: 'Boss' }],
  'POST /hidden-from/list': [ACTIVE, null, { people: [{ email: 'aunt@example.org' }] }],
  'GET /hidden-from': [ACTIVE],
  'DELETE /hidden-from/:id': [[401, 401, 403, 404, 404, 404], '/hidden-from/none'],
  'DELETE /blocks/:userId': [ACTIVE, `/blocks/${s.partner.id}`],

  'GET /moderation/counts': [STAFF],
  'GET /moderation/health': [STAFF],
  'GET /moderation/cases': [STAFF],
  'GET /moderation/cases/:id': [STAFF, `/moderation/cases/${s.caseId}`],
  'GET /moderation/cases/:id/group': [STAFF, `/moderation/cases/${s.caseId}/group`],
  'PUT /moderation/cases/:id/viewing': [STAFF, `/moderation/cases/${s.caseId}/viewing`],
  'DELETE /moderation/cases/:id/viewing': [STAFF, `/moderation/cases/${s.caseId}/viewing`],
  'POST /moderation/cases/:id/decision': [
    STAFF,
    `/moderation/cases/${s.caseId}/decision`,
    { action: 'dismiss' },
  ],
  'POST /moderation/decisions': [STAFF, null, { action: 'dismiss', cases: [{ id: s.caseId }] }],
  'GET /moderation/decisions': [STAFF],
  'POST /moderation/decisions/:id/reversal': [
    STAFF,
    `/moderation/decisions/${s.dismissalId}/reversal`,
    {},
  ],

  'GET /ideas': [ACTIVE],
  'POST /ideas': [ACTIVE, null, { title: 'An idea' }],
  'PUT /ideas/:id/vote': [ACTIVE, `/ideas/${s.ideaId}/vote`],
  'DELETE /ideas/:id/vote': [ACTIVE, `/ideas/${s.ideaId}/vote`],
  'PATCH /ideas/:id': [STAFF, `/ideas/${s.ideaId}`, { status: 'planned' }],
  'POST /moderation/posts/copies': [STAFF, null, { context: 'idea', refId: s.ideaId }],
  'POST /moderation/posts/decision': [
    STAFF,
    null,
    { context: 'idea', refId: s.ideaId, action: 'remove' },
  ],

  'POST /auth/signout': [ANY_MEMBER],
  'DELETE /account': [ANY_MEMBER, null, { confirm: 'DELETE' }],
  'POST /auth/birthdate': [
    [401, 200, 401, 401, 401, 401],
    null,
    { birthDate: '1990-01-01', timeZone: 'UTC', acceptTerms: true },
  ],
});

/** For each frame, the answers to the three callers whose sockets open. */
export const frameExpectations = (s) => ({
  ping: [['pong', 'pong', 'pong'], {}],
  'message.send': [['not_found', 'ack', 'not_found'], { matchId: s.matchId, text: 'Hello' }],
  'room.join': [['ack', 'ack', 'ack'], { roomId: 'food' }],
  'room.watch': [['ack', 'ack', 'ack'], { roomIds: ['books'] }],
  'room.leave': [['ack', 'ack', 'ack'], { roomId: 'food' }],
});

export async function setScene(world) {
  const { a: member, b: partner, matchId } = await couple(world, [{}, SECRETS]);
  const [unrelated, suspended, passed] = await world.members(3);
  const moderator = await moderatorIn(world);
  await ok(partner.put('/location', POSITION));
  await world.like(partner, member, 'friendship');
  for (const { link } of [member, partner]) await link.ask({ type: 'room.join', roomId: 'books' });
  await partner.link.ask({ type: 'message.send', roomId: 'books', text: 'Hello all' });
  await partner.say('Hello you');
  await dealEarlier(world, member, passed, 'dating');
  for (const target of [suspended, passed, partner]) await reportCard(member, target);
  await moderator.ruleOn(suspended, { action: 'suspend' });
  const clipForm = new FormData();
  clipForm.append('file', new Blob([await voiceClip(1)]));
  const signUp = clientOf(world.url, (await world.signIn('newcomer@example.org')).token);
  return {
    callers: { visitor: world.visitor, signUp, suspended, unrelated, member, moderator },
    ...{ member, partner, passed, matchId, clipForm },
    sparePhotoId: await world.addPhoto(member),
    passId: (await ok(swipeOn(member, passed.id, 'pass'))).id,
    dismissalId: (await moderator.ruleOn(passed, { action: 'dismiss' })).id,
    caseId: (await moderator.caseAbout(partner)).id,
    ideaId: (await ok(partner.post('/ideas', { title: 'Events' }))).id,
  };
}
