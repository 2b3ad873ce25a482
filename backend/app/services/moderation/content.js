// How each kind of content is taken down and put back. Its member must be locked.
// `remove` gives how the item stood, or nothing if it was not up. `restore` is given that as `was`,
// and gives whether it changed anything.
import { FRAMES, REMOVED_NAME } from '@left-leaning-dating/rules';
import * as ideas from '../../models/ideas.js';
import * as matches from '../../models/matches.js';
import * as media from '../../models/media.js';
import * as profiles from '../../models/profiles.js';
import * as rooms from '../../models/rooms.js';
import { refreshRoom } from '../chats/rooms.js';
import { markStale, publish, sendFrame } from '../common/events.js';
import { APPROVED, HELD, rejectedFor, settlePhoto } from '../media/photos.js';
import { discard } from '../media/erasure.js';
import { reopenPhotoCase } from '../members/cases.js';
import { judgeName } from '../members/reservedNames.js';

/** Every field of a card that its owner words freely, with what stands there once it is removed. */
export const TEXT_FIELDS = {
  name: { field: 'displayName', standIn: REMOVED_NAME },
  pronouns: { field: 'pronouns', standIn: null },
  genderLabel: { field: 'genderLabel', standIn: null },
  bio: { field: 'bio', standIn: '' },
};

/** A field that its owner has rewritten since is left as it is. */
const profileField = ({ field, standIn }) => ({
  remove: async ({ db }, { text }, userId) =>
    (await profiles.replace(db, userId, field, text, standIn)) && 'up',
  restore: ({ db }, { text }, userId) => profiles.replace(db, userId, field, standIn, text),
});

const NAME = profileField(TEXT_FIELDS.name);

const replaceCauses = async ({ db }, userId, from, to) =>
  (await profiles.replace(db, userId, 'causes', JSON.stringify(from), JSON.stringify(to))) && 'up';

export async function holdAgain(ctx, photo) {
  await settlePhoto(ctx, photo.id, HELD);
  await reopenPhotoCase(ctx, photo);
}

export const CONTENT = {
  ...Object.fromEntries(Object.entries(TEXT_FIELDS).map(([kind, it]) => [kind, profileField(it)])),

  name: {
    ...NAME,
    async restore(ctx, item, userId) {
      const restored = await NAME.restore(ctx, item, userId);
      if (restored) await judgeName(ctx, await profiles.find(ctx.db, userId));
      return restored;
    },
  },

  // Its `text` is the ids, with commas between them.
  causes: {
    remove: (ctx, { text }, userId) => replaceCauses(ctx, userId, text.split(','), []),
    restore: (ctx, { text }, userId) => replaceCauses(ctx, userId, [], text.split(',')),
  },

  answer: {
    remove: async ({ db }, { prompt, text }, userId) =>
      (await profiles.replaceAnswer(db, userId, prompt, text, null)) && 'up',
    restore: ({ db }, { prompt, text }, userId) =>
      profiles.replaceAnswer(db, userId, prompt, null, text),
  },

  photo: {
    async remove(ctx, { id }) {
      const was = { approved: 'up', pending: 'held' }[(await media.find(ctx.db, id))?.status];
      if (was) await settlePhoto(ctx, id, rejectedFor('removed'));
      return was;
    },
    async restore(ctx, { id, was }) {
      const photo = await media.find(ctx.db, id);
      // It is pending where its owner has asked for a second look since.
      const changes = photo?.status === 'rejected' || (photo?.status === 'pending' && was === 'up');
      if (changes) await (was === 'held' ? holdAgain(ctx, photo) : settlePhoto(ctx, id, APPROVED));
      return changes;
    },
  },

  voice: {
    async remove(ctx, { id }) {
      const clip = await media.find(ctx.db, id);
      if (clip?.status !== 'approved') return null;
      await discard(ctx, clip);
      return 'up';
    },
    async restore(ctx, { id }, userId) {
      const replaced = (await media.ownedBy(ctx.db, userId, 'voice')).length > 0;
      return !replaced && media.update(ctx.db, id, { status: 'approved', eraseAt: null });
    },
  },

  // A conversation is erased once both its people have left, so a message may be in neither place.
  message: {
    async remove(ctx, { id }) {
      const frame = { type: FRAMES.messageHidden, messageId: id };
      const inMatch = await matches.setMessageRemoved(ctx.db, id, true);
      const inRoom = !inMatch && (await rooms.setMessageRemoved(ctx.db, id, true));
      if (inMatch)
        await sendFrame(ctx, matches.pairOf(inMatch), { ...frame, matchId: inMatch.matchId });
      if (inRoom)
        await publish(ctx, { room: inRoom.roomId, frame: { ...frame, roomId: inRoom.roomId } });
      return (inMatch || inRoom) && 'up';
    },
    async restore(ctx, { id }) {
      const inMatch = await matches.setMessageRemoved(ctx.db, id, false);
      const inRoom = !inMatch && (await rooms.setMessageRemoved(ctx.db, id, false));
      if (inMatch) await markStale(ctx, matches.pairOf(inMatch), 'messages', 'matches');
      if (inRoom) await refreshRoom(ctx, inRoom.roomId);
      return Boolean(inMatch || inRoom);
    },
  },

  idea: {
    async remove({ db }, { id }) {
      const status = (await ideas.find(db, id))?.status;
      if (!status || status === 'hidden') return null;
      await ideas.setStatus(db, id, 'hidden');
      return status;
    },
    restore: async ({ db }, { id, was }) =>
      (await ideas.find(db, id))?.status === 'hidden' && ideas.setStatus(db, id, was),
  },
};
