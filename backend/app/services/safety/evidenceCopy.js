// What a report copies. Later edits and deletion do not change it, and of other people it holds only ids.
import { notFound } from '../../errors.js';
import * as ideas from '../../models/ideas.js';
import * as matches from '../../models/matches.js';
import * as media from '../../models/media.js';
import * as profiles from '../../models/profiles.js';
import * as rooms from '../../models/rooms.js';
import { describe } from '../members/cards.js';
import { gistOf, pictureMarks, textMark } from '../members/caseGroups.js';

const ROOM_MESSAGES_EACH_SIDE = 5;

// Strangers write the same short greeting by chance, so one counts only where it was itself reported.
const SHORTEST_TELLING_TEXT = 20;

export const ideaText = ({ title, text }) => [title, text].filter(Boolean).join('\n');

/** Who wrote a room message or an idea. */
export async function authorOf({ db }, { context, refId }) {
  const authorId =
    context === 'idea'
      ? (await ideas.find(db, refId))?.authorId
      : (await rooms.findMessage(db, refId))?.senderId;
  if (!authorId) throw notFound();
  return authorId;
}

const WORDS_IN = {
  card: async () => ({}),

  async conversation({ db }, reporterId, { targetUserId, refId }) {
    const match = await matches.find(db, refId, reporterId);
    if (!match || matches.otherIn(match, reporterId) !== targetUserId) throw notFound();
    // The reported person's own latest words are there even if the reporter has written much since.
    const rows = [
      ...(await matches.messages(db, refId, {})),
      ...(await matches.latestMessagesBy(db, refId, targetUserId)),
    ];
    const distinct = new Map(rows.map((row) => [row.id, row]));
    return { messages: [...distinct.values()].sort((a, b) => a.seq - b.seq) };
  },

  async room({ db }, reporterId, { targetUserId, refId }) {
    const message = await rooms.findMessage(db, refId);
    if (message?.senderId !== targetUserId) throw notFound();
    return { messages: await rooms.messagesAround(db, message, ROOM_MESSAGES_EACH_SIDE) };
  },

  async idea({ db }, reporterId, { refId }) {
    const idea = await ideas.find(db, refId);
    if (!idea) throw notFound();
    return { idea: { id: idea.id, text: ideaText(idea) } };
  },
};

const copyOf = ({ id, senderId, kind, text, sentAt }) => ({ id, senderId, kind, text, sentAt });

export async function copyEvidence(ctx, reporterId, report) {
  const { messages = [], idea } = await WORDS_IN[report.context](ctx, reporterId, report);
  const profile = await profiles.findShown(ctx.db, report.targetUserId);
  return {
    profile: profile ? describe(ctx, profile) : null,
    media: profile?.media.map(({ id, kind }) => ({ id, kind })) ?? [],
    messages: messages.map(copyOf),
    idea,
  };
}

export const writtenBy = (userId, evidence) =>
  evidence.messages.filter(({ senderId, kind }) => senderId === userId && kind !== 'farewell');

const isTelling = (text) => gistOf(text).length >= SHORTEST_TELLING_TEXT;

/** The texts and pictures that the report is about, by which its case finds others like it. */
export async function marksOf(ctx, { context, refId, targetUserId }, evidence) {
  if (context === 'idea') return [textMark(evidence.idea.text)];
  if (context !== 'card') {
    return writtenBy(targetUserId, evidence)
      .filter(({ id, text }) => text && (id === refId || isTelling(text)))
      .map(({ text }) => textMark(text));
  }
  const { bio = '', answers = [] } = evidence.profile ?? {};
  const marks = [bio, ...answers.map(({ text }) => text)].filter(isTelling).map(textMark);
  for (const { id } of evidence.media.filter(({ kind }) => kind === 'photo'))
    marks.push(...pictureMarks('report', await media.find(ctx.db, id)));
  return marks;
}
