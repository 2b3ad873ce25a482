// Mail about a member's account. Like a code's, it names neither the app nor what it is for.
import { translatorFor } from '../../languages.js';
import * as profiles from '../../models/profiles.js';

/** `compose(t)` gives the subject and text, in the member's language. */
export async function mailMember(ctx, userId, to, compose) {
  const t = translatorFor((await profiles.find(ctx.db, userId))?.language);
  await ctx.mail.send({ to, ...compose(t) });
}

export const emailInUse = (t) => ({
  subject: t('accountMail.inUse.subject'),
  text: t('accountMail.inUse.text'),
});
