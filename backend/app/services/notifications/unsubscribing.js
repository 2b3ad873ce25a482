// The address in a mail that stops such mail. It needs no sign-in, and can do nothing else.
import * as mailings from '../../models/mailings.js';
import * as profiles from '../../models/profiles.js';
import { markStale } from '../common/events.js';
import { newToken } from '../common/ids.js';
import { reconsiderMail } from './mailChannel.js';

export const canUnsubscribe = async (ctx, token) =>
  Boolean(await mailings.ownerOfToken(ctx.db, token));

/** The links in the mail so far stop working. The member must be locked. */
export const voidLinks = (ctx, memberId) => mailings.setToken(ctx.db, memberId, newToken());

/** Gives whether the token is anyone's. */
export async function unsubscribe(ctx, token) {
  const memberId = await mailings.ownerOfToken(ctx.db, token);
  if (!memberId) return false;
  await profiles.update(ctx.db, memberId, { mail: false });
  await reconsiderMail(ctx, memberId);
  await markStale(ctx, [memberId], 'account');
  return true;
}
