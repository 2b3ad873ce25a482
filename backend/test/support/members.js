// Members for tests. They sign up through the real routes; only two slow steps are cut short.
import { addSighting } from '../../app/models/locations.js';
import * as media from '../../app/models/media.js';
import { randomId } from '../../app/services/common/ids.js';
import { fileKey } from '../../app/services/common/mediaUrls.js';
import { asActiveMember, memberChanged } from '../../app/services/members/members.js';
import { clientOf, newClientId, ok } from './client.js';
import { plainPicture } from './pictures.js';

export const PLAIN_PROFILE = {
  displayName: 'Alex',
  gender: 'woman',
  bio: 'Tenant organizer and bad pianist.',
  heightCm: 170,
  intentions: ['long_term', 'close_friends'],
  lifestyle: ['books'],
  state: 'OR',
  modes: { dating: true, friendship: true },
};

let picture;

/** A photo that has already passed its check. Tests of the check itself upload their own. */
export async function giveApprovedPhoto(ctx, userId) {
  const id = randomId();
  picture ??= plainPicture({ colour: '#b9aef2', width: 240, height: 300 });
  const bytes = await picture;
  await Promise.all(['full', 'thumb'].map((size) => ctx.files.put(fileKey(id, size), bytes)));
  await asActiveMember(ctx, userId, async (ctx) => {
    const position = (await media.ownedBy(ctx.db, userId, 'photo')).length;
    const photo = { kind: 'photo', status: 'approved', contentType: 'image/jpeg', position };
    await media.insert(ctx.db, { ...photo, id, userId, createdAt: ctx.clock.now() });
    await memberChanged(ctx, userId);
  });
  return id;
}

let made = 0;

export async function signUp(world, wishes = {}) {
  const number = ++made;
  const {
    email = `member${number}@example.org`,
    birthDate = '1994-05-17',
    timeZone = 'UTC',
    photo = true,
    profile = true,
    ...fields
  } = wishes;
  const gate = clientOf(world.url, (await world.signIn(email)).token);
  const { token } = await ok(
    gate.post('/auth/birthdate', { birthDate, timeZone, acceptTerms: true }),
  );
  const client = clientOf(world.url, token);
  const form = { ...PLAIN_PROFILE, displayName: `Member ${number}`, ...fields };
  const id = profile
    ? (await ok(client.put('/profile', form))).userId
    : (await ok(client.get('/account'))).id;
  const photoId = photo && profile ? await giveApprovedPhoto(world.ctx, id) : null;
  return { ...client, id, email, birthDate, displayName: form.displayName, photoId };
}

/** Records that the person was dealt on some earlier day, so that today's deck is untouched. */
export async function dealEarlier({ ctx }, viewer, person, mode) {
  const { seq } = await ctx.db.one`select coalesce(min(seq), 1) - 1 as seq from deals
    where viewer_id = ${viewer.id} and mode = ${mode}`;
  const long = { day: '2000-01-01', dayEndsAt: 0, shown: 1, liker: 0, undecided: 0 };
  await ctx.db.insert('deals', { ...long, viewerId: viewer.id, mode, seq, personId: person.id });
  await addSighting(ctx.db, viewer.id, person.id);
}

export const swipeOn = (from, toId, action, mode = 'dating') =>
  from.post('/swipes', { clientId: newClientId(), toId, mode, action });

export async function like(world, from, to, mode) {
  await dealEarlier(world, from, to, mode);
  return ok(swipeOn(from, to.id, 'like', mode));
}
