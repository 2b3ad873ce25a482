import { DEFAULT_DAILY_LIMIT, phrase } from '@left-leaning-dating/rules';
import { invalid } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import * as users from '../../models/users.js';
import { cardOf } from '../members/cards.js';
import { asActiveMember, memberChanged, requireProfile } from '../members/members.js';
import { isReservedName } from '../members/reservedNames.js';
import { stateCodes } from '../common/regions.js';
import { reconsiderMail } from '../notifications/mailChannel.js';
import { ownVoice } from '../media/uploads.js';

const FIRST_SETTINGS = { dailyLimit: DEFAULT_DAILY_LIMIT, hidden: false, notifications: true };

export async function ownProfile(ctx, memberId) {
  const profile = await profiles.find(ctx.db, memberId);
  if (!profile) return null;
  const voice = await ownVoice(ctx, memberId);
  return {
    ...profile,
    voiceId: voice?.id ?? null,
    voiceUrl: voice?.url ?? null,
    voiceSeconds: voice?.seconds ?? null,
  };
}

export async function ownCard(ctx, memberId, mode) {
  await requireProfile(ctx, memberId);
  return cardOf(ctx, memberId, mode);
}

function checkState(ctx, code) {
  if (!stateCodes(ctx.config.region).includes(code))
    throw invalid({ state: phrase('filters.errors.unknownState', { code }) });
}

const changeProfile = (ctx, memberId, change) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    await change(ctx);
    await memberChanged(ctx, memberId);
    return ownProfile(ctx, memberId);
  });

/** Gives what to store beside the name. */
async function rename({ db, clock }, memberId, name) {
  const reserved = isReservedName(name);
  // A name that is already theirs, such as the stand-in for a removed one, holds up no other change.
  if (reserved && name !== (await profiles.find(db, memberId))?.displayName)
    throw invalid({ displayName: 'profile.errors.reservedName' });
  await profiles.noteRename(db, memberId, name, clock.now());
  return { nameReserved: Number(reserved) };
}

async function updateFields(ctx, memberId, fields) {
  const naming = fields.displayName && (await rename(ctx, memberId, fields.displayName));
  return profiles.update(ctx.db, memberId, { ...fields, ...naming });
}

function withBlanksAsNull(fields) {
  const blank = ['genderLabel', 'pronouns'].filter((name) => fields[name] === '');
  return { ...fields, ...Object.fromEntries(blank.map((name) => [name, null])) };
}

export function saveProfile(ctx, memberId, form) {
  checkState(ctx, form.state);
  const fields = withBlanksAsNull({ genderLabel: null, ...form });
  return changeProfile(ctx, memberId, async (ctx) => {
    if (!(await updateFields(ctx, memberId, fields))) {
      await profiles.insert(ctx.db, { userId: memberId, ...FIRST_SETTINGS, ...fields });
    }
  });
}

export function editProfile(ctx, memberId, { timeZone, ...fields }) {
  if (fields.state) checkState(ctx, fields.state);
  return changeProfile(ctx, memberId, async (ctx) => {
    await requireProfile(ctx, memberId);
    if (timeZone) await users.update(ctx.db, memberId, { timeZone });
    if (timeZone || fields.mail === false || fields.notifications === false)
      await reconsiderMail(ctx, memberId);
    if (Object.keys(fields).length) await updateFields(ctx, memberId, withBlanksAsNull(fields));
  });
}
