import { DEFAULT_DAILY_LIMIT } from '@left-leaning-dating/rules';
import { invalid } from '../../errors.js';
import * as profiles from '../../models/profiles.js';
import * as users from '../../models/users.js';
import { cardOf } from '../members/cards.js';
import { asActiveMember, memberChanged, requireProfile } from '../members/members.js';
import { stateCodes } from '../common/regions.js';
import { reconsiderMail } from '../notifications/mailChannel.js';
import { ownVoice } from '../media/uploads.js';
import { isReservedName } from './reservedNames.js';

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

function checkStates(ctx, field, states) {
  const unknown = states.find((state) => !stateCodes(ctx.config.region).includes(state));
  if (unknown) throw invalid({ [field]: `${unknown} is not in the list of states.` });
}

const changeProfile = (ctx, memberId, change) =>
  asActiveMember(ctx, memberId, async (ctx) => {
    await change(ctx);
    await memberChanged(ctx, memberId);
    return ownProfile(ctx, memberId);
  });

async function updateFields({ db, clock }, memberId, fields) {
  // A name that is already theirs, such as the stand-in for a removed one, holds up no other change.
  if (
    fields.displayName &&
    isReservedName(fields.displayName) &&
    fields.displayName !== (await profiles.find(db, memberId))?.displayName
  )
    throw invalid({ displayName: 'profile.errors.reservedName' });
  if (fields.displayName) await profiles.noteRename(db, memberId, fields.displayName, clock.now());
  return profiles.update(db, memberId, fields);
}

function withBlanksAsNull(fields) {
  const blank = ['genderLabel', 'pronouns'].filter((name) => fields[name] === '');
  return { ...fields, ...Object.fromEntries(blank.map((name) => [name, null])) };
}

export function saveProfile(ctx, memberId, form) {
  checkStates(ctx, 'state', [form.state]);
  const fields = withBlanksAsNull({ genderLabel: null, ...form });
  return changeProfile(ctx, memberId, async (ctx) => {
    if (!(await updateFields(ctx, memberId, fields))) {
      await profiles.insert(ctx.db, { userId: memberId, ...FIRST_SETTINGS, ...fields });
    }
  });
}

export function editProfile(ctx, memberId, { timeZone, ...fields }) {
  if (fields.state) checkStates(ctx, 'state', [fields.state]);
  return changeProfile(ctx, memberId, async (ctx) => {
    await requireProfile(ctx, memberId);
    if (timeZone) await users.update(ctx.db, memberId, { timeZone });
    if (timeZone || fields.mail === false || fields.notifications === false)
      await reconsiderMail(ctx, memberId);
    if (Object.keys(fields).length) await updateFields(ctx, memberId, withBlanksAsNull(fields));
  });
}
