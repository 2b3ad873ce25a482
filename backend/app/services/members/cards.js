// What one member sees of another.
import { DELETED_NAME, intentionsIn } from '@left-leaning-dating/rules';
import { notFound } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import * as swipes from '../../models/swipes.js';
import { ageOf } from '../common/calendar.js';
import { mediaUrl } from '../common/mediaUrls.js';
import { bandBetween } from './positions.js';

export const personView = (ctx, { personId, displayName, photoId }) => ({
  id: personId,
  displayName: displayName ?? DELETED_NAME,
  photoUrl: photoId ? mediaUrl(ctx, photoId, 'member', 'thumb') : null,
});

/** The person's own words and facts, as a card and a report's evidence both hold them. */
export const describe = (ctx, profile) => ({
  displayName: profile.displayName,
  age: ageOf(profile, ctx.clock.now()),
  gender: profile.gender,
  genderLabel: profile.genderLabel,
  pronouns: profile.pronouns,
  bio: profile.bio,
  causes: profile.causes,
  answers: profile.answers,
  heightCm: profile.heightCm,
  state: profile.state,
});

export async function cardOf(ctx, personId, mode, viewer) {
  const profile = await profiles.findShown(ctx.db, personId);
  if (!profile) return null;
  const voice = profile.media.find((item) => item.kind === 'voice');
  return {
    id: personId,
    ...describe(ctx, profile),
    displayName: profile.shownName,
    distanceBand: await bandBetween(ctx, viewer, profile),
    intentions: intentionsIn(mode, profile.intentions),
    lifestyle: profile.lifestyle,
    photos: profile.media
      .filter((item) => item.kind === 'photo')
      .map(({ id }) => ({ id, url: mediaUrl(ctx, id, 'member') })),
    voiceUrl: voice ? mediaUrl(ctx, voice.id, 'member') : null,
    voiceSeconds: voice?.seconds ?? null,
  };
}

/** Whether the person was put before the member, by the deck or by their own like, and still may be. */
export const wasOffered = (relation) =>
  Boolean(
    relation?.visible &&
    !relation.matchState &&
    (relation.dealt || relation.theirAction === 'like'),
  );

export async function openCard(ctx, memberId, personId, mode) {
  const relation = await swipes.relation(ctx.db, memberId, personId, mode);
  const matched = relation?.matchState === 'unstarted' || relation?.matchState === 'active';
  const card =
    (matched || wasOffered(relation)) &&
    (await cardOf(ctx, personId, mode, await profiles.find(ctx.db, memberId)));
  if (!card) throw notFound();
  return card;
}
