// Several decisions may take the same item down. Each notes how it found the item (`was`), so the item
// comes back, as it first stood, only when the last of them is reversed. The member must be locked.
import * as decisions from '../../models/decisions.js';
import { memberChanged } from '../members/members.js';
import { CONTENT, TEXT_FIELDS } from './content.js';

const ALREADY_DOWN = 'down';

// A profile's words have no id of their own, beyond one case.
const isProfileText = ({ kind }) => kind in TEXT_FIELDS || kind === 'causes' || kind === 'answer';

const isSame = (a, b) =>
  a.kind === b.kind &&
  (isProfileText(a) ? a.text === b.text && a.prompt === b.prompt : a.id === b.id);

export const lists = (decision, item) => decision.removed.some((other) => isSame(item, other));

/** Gives what the decision's `removed` is to hold, and what to tell the member of each item. */
export async function takeDown(ctx, user, items) {
  const standing = await decisions.standingAgainst(ctx.db, user.id);
  const [removed, told] = [[], []];
  for (const { id, kind, text, prompt } of items) {
    const item = { id, kind, text, prompt };
    const found = await CONTENT[kind].remove(ctx, item, user.id);
    const listed = standing.some((decision) => lists(decision, item));
    // Only a reversal brings a message back, so one that is listed was down.
    const was = kind === 'message' && listed ? null : found;
    removed.push({ ...item, was: was || ALREADY_DOWN });
    told.push({ item, kind: was || listed ? 'removed' : 'warned' });
  }
  await memberChanged(ctx, user.id);
  return { removed, told };
}

async function handOver(ctx, later, item) {
  const inherits = (other) => isSame(item, other) && other.was === ALREADY_DOWN;
  later.removed = later.removed.map((it) => (inherits(it) ? { ...it, was: item.was } : it));
  await decisions.setRemoved(ctx.db, later.id, later.removed);
}

/** For a decision that has been marked as reversed. Gives what to tell the member. */
export async function putBack(ctx, user, decision) {
  const standing = await decisions.standingAgainst(ctx.db, user.id);
  const told = [];
  for (const item of decision.removed.filter(({ was }) => was !== ALREADY_DOWN)) {
    const later = standing.find((other) => other.id > decision.id && lists(other, item));
    // Of a deleted account, only messages remain.
    const remains = user.status !== 'deleted' || item.kind === 'message';
    if (later) await handOver(ctx, later, item);
    else if (remains && (await CONTENT[item.kind].restore(ctx, item, user.id)))
      told.push({ item, kind: item.was === 'held' ? 'held' : 'restored' });
  }
  await memberChanged(ctx, user.id);
  return told;
}
