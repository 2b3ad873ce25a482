import { CLOSE_CODES, MODES } from '@left-leaning-dating/rules';
import { signedOut } from '../../errors.js';
import { translatorFor } from '../../languages.js';
import * as personalData from '../../models/personalData.js';
import * as sessions from '../../models/sessions.js';
import * as users from '../../models/users.js';
import { ageOf } from '../common/calendar.js';
import { eraseAbandoned } from '../chats/matches.js';
import { forgetAddress } from '../entry/signIn.js';
import { keepDaysCount } from '../deck/day.js';
import { filtersOf } from '../deck/filters.js';
import { withdrawCases } from '../members/cases.js';
import { syncDeckRows } from '../members/deckRows.js';
import { isoTime } from '../common/pagination.js';
import { ownPhotos } from '../media/photos.js';
import { waitingChange } from './waitingChanges.js';
import { noticesOf } from '../moderation/notices.js';
import { ownProfile } from './profiles.js';
import { cutOff, suspensionOf } from '../moderation/suspensions.js';
import { discardAll, tryErasing } from '../media/erasure.js';
import { ownVoice } from '../media/uploads.js';
import { logFailure } from '../common/failures.js';
import { withMembersLocked } from '../common/transactions.js';

const withIsoTimes = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      name.endsWith('At') ? isoTime(value) : value,
    ]),
  );

async function livingUser(ctx, memberId) {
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

export async function exportAccount(ctx, memberId, language) {
  const records = Object.entries(await personalData.collect(ctx.db, memberId));
  const filters = await Promise.all(
    MODES.map(async (mode) => [mode, await filtersOf(ctx, memberId, mode)]),
  );
  return {
    ...(await accountOf(ctx, memberId, language)),
    filters: Object.fromEntries(filters),
    records: {
      ...Object.fromEntries(records.map(([name, rows]) => [name, rows.map(withIsoTimes)])),
      devices: await sessions.devicesOf(ctx.db, memberId),
    },
  };
}

const BARE = {
  status: 'deleted',
  role: 'member',
  email: null,
  birthDate: null,
  timeZone: null,
  createdAt: null,
  termsAcceptedAt: null,
};

/** Leaves a bare id for the messages that stay, and the email's hash for a while, for late reports. */
export async function deleteAccount(ctx, memberId) {
  await withMembersLocked(ctx, [memberId], async (ctx) => {
    const user = await livingUser(ctx, memberId);
    await cutOff(ctx, memberId, CLOSE_CODES.sessionEnded);
    await discardAll(ctx, memberId, 'photo');
    await discardAll(ctx, memberId, 'voice');
    await withdrawCases(ctx, memberId, 'appeal');
    await eraseAbandoned(ctx, memberId);
    await keepDaysCount(ctx, memberId);
    await personalData.erase(ctx.db, memberId);
    await forgetAddress(ctx, user);
    await users.update(ctx.db, memberId, { ...BARE, deletedAt: ctx.clock.now() });
    await syncDeckRows(ctx, [memberId]);
  });
  await tryErasing(ctx, memberId);
  await ctx.db.scrub().catch(logFailure(ctx, 'scrubbing'));
}
