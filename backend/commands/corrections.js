import { isoTime } from '../app/services/common/pagination.js';
import * as corrections from '../app/services/operator/corrections.js';
import { withContext } from './community.js';

const KINDS = { birthDate: 'birth date', email: 'email', ended: 'ended, as under 18' };

const telling = (unmailed) =>
  unmailed.length ? `No mail could be sent to ${unmailed.join(' or ')}.` : 'They have been mailed.';

export const setBirthDate = withContext(async (ctx, email, date) => {
  const { ended, unmailed } = await corrections.setBirthDate(ctx, email, date.trim());
  const done = ended
    ? `That is under 18, so the account of ${email} is deleted and its email held.`
    : `The birth date of ${email} is now ${date.trim()}.`;
  return `${done} ${telling(unmailed)}`;
});

export const setEmail = withContext(async (ctx, oldEmail, email) => {
  const { unmailed } = await corrections.setEmail(ctx, oldEmail, email);
  return `The account of ${oldEmail} now signs in with ${email}. ${telling(unmailed)}`;
});

export const listCorrections = withContext(async (ctx) => {
  const lines = (await corrections.listCorrections(ctx)).map(({ createdAt, kind, userId, email }) =>
    [isoTime(createdAt), KINDS[kind], userId, email ?? '(deleted)'].join('\t'),
  );
  return lines.join('\n') || 'No account has been corrected.';
});
