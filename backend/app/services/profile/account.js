import { signedOut } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as users from '../../models/users.js';
import { ageOf } from '../common/calendar.js';
import { isoTime } from '../common/pagination.js';
import { ownPhotos } from '../media/photos.js';
import { waitingChange } from './waitingChanges.js';
import { noticesOf } from '../moderation/notices.js';
import { ownProfile } from './profiles.js';
import { suspensionOf } from '../moderation/suspensions.js';
import { ownVoice } from '../media/uploads.js';

export async function livingUser(ctx, memberId) {
  const user = await users.find(ctx.db, memberId);
  if (user.status === 'deleted') throw signedOut();
  return user;
}

export async function accountOf(ctx, memberId, language) {
  const t = translatorFor(language);
  const user = await livingUser(ctx, memberId);
  const [profile, photos, voice, notices, suspension, emailChange] = await Promise.all([
    ownProfile(ctx, memberId),
    ownPhotos(ctx, memberId),
    ownVoice(ctx, memberId),
    noticesOf(ctx, t, memberId),
    suspensionOf(ctx, t, user),
    waitingChange(ctx, memberId),
  ]);
  return {
    ...user,
    createdAt: isoTime(user.createdAt),
    termsAcceptedAt: isoTime(user.termsAcceptedAt),
    age: ageOf(user, ctx.clock.now()),
    profile,
    photos,
    voice,
    notices,
    suspension,
    emailChange,
  };
}
