// Taking one piece of a member's content down, and putting it back. The member must be locked.
import { FRAMES, REMOVED_NAME } from '@left-leaning-dating/rules';
import * as decisions from '../../models/decisions.js';
import * as matches from '../../models/matches.js';
import * as media from '../../models/media.js';
import * as profiles from '../../models/profiles.js';
import * as rooms from '../../models/rooms.js';
import { orderedId } from '../common/ids.js';
import { memberChanged } from '../members/members.js';
import { APPROVED, rejectedFor, settlePhoto } from '../media/photos.js';
import { refreshRoom } from '../chats/rooms.js';
import { discard } from '../media/uploads.js';
import { markStale, publish, sendFrame } from '../common/events.js';

/** Every field of a card that its owner words freely, with what stands there once it is removed. */
export const TEXT_FIELDS = {
  name: { field: 'displayName', standIn: REMOVED_NAME },
  genderLabel: { field: 'genderLabel', standIn: null },
  bio: { field: 'bio', standIn: '' },
};

/** A field that its owner has rewritten since is left as it is. */
const profileField = ({ field, standIn }) => ({
  remove: (ctx, { text }, userId) => profiles.replace(ctx.db, userId, field, text, standIn),
  restore: (ctx, { text }, userId) => profiles.replace(ctx.db, userId, field, standIn, text),
});

const CONTENT = {
  ...Object.fromEntries(Object.entries(TEXT_FIELDS).map(([kind, it]) => [kind, profileField(it)])),

  photo: {
    remove: async (ctx, { id }) => Boolean(await settlePhoto(ctx, id, rejectedFor('removed'))),
    restore: (ctx, { id }) => settlePhoto(ctx, id, APPROVED),
  },

  voice: {
    async remove(ctx, { id }) {
      const clip = await media.find(ctx.db, id);
      if (clip.status === 'deleted') return false;
      await discard(ctx, clip);
      return true;
    },
    async restore(ctx, { id }, userId) {
      const replaced = (await media.ownedBy(ctx.db, userId, 'voice')).length > 0;
      return !replaced && media.update(ctx.db, id, { status: 'approved', eraseAt: null });
    },
  },

  message: {
    async remove(ctx, { id }) {
      const frame = { type: FRAMES.messageHidden, messageId: id };
      const inMatch = await matches.setMessageRemoved(ctx.db, id, true);
      if (inMatch) {
        await sendFrame(ctx, matches.pairOf(inMatch), { ...frame, matchId: inMatch.matchId });
      } else {
        const { roomId } = await rooms.setMessageRemoved(ctx.db, id, true);
        await publish(ctx, { room: roomId, frame: { ...frame, roomId } });
      }
      return true;
    },
    async restore(ctx, { id }) {
      const inMatch = await matches.setMessageRemoved(ctx.db, id, false);
      if (inMatch) await markStale(ctx, matches.pairOf(inMatch), 'messages', 'matches');
      else await refreshRoom(ctx, (await rooms.setMessageRemoved(ctx.db, id, false)).roomId);
      return true;
    },
  },
};

async function notify(ctx, user, kind, items, note) {
  if (user.status === 'deleted') return;
  const createdAt = ctx.clock.now();
  for (const content of new Set(items.map((item) => item.kind))) {
    await decisions.insertNotice(ctx.db, {
      id: orderedId(createdAt),
      userId: user.id,
      kind,
      content,
      note,
      createdAt,
    });
  }
  await memberChanged(ctx, user.id);
}

async function applyEach(ctx, step, user, items) {
  const changed = [];
  for (const item of items)
    if (await CONTENT[item.kind][step](ctx, item, user.id)) changed.push(item);
  return changed;
}

/** Gives the items that were still up, which are the ones that a reversal puts back. */
export async function takeDown(ctx, user, items, note) {
  const removed = await applyEach(ctx, 'remove', user, items);
  await notify(ctx, user, 'removed', items, note);
  return removed;
}

export async function putBack(ctx, user, items) {
  // Of a deleted account, only messages remain.
  const remaining =
    user.status === 'deleted' ? items.filter((item) => item.kind === 'message') : items;
  await notify(ctx, user, 'restored', await applyEach(ctx, 'restore', user, remaining), '');
}
