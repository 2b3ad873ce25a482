// What may leave the server. A field that is not named here is dropped from the response.
import { DISTANCE_BANDS, GENDERS, MODES } from '@left-leaning-dating/rules';
import { z } from 'zod';

const text = z.string();
const maybeText = text.nullable();
const texts = z.array(text);
const whole = z.number();
const maybeNumber = z.number().nullable();
const yesOrNo = z.boolean();

export const listOf = (item) => z.object({ items: z.array(item), next: maybeText });

export const done = z.object({ ok: z.literal(true) });

export const failure = z.object({
  error: z.object({
    code: text,
    message: text,
    fields: z.record(text, text).optional(),
    triesLeft: whole.optional(),
    retryAfter: whole.optional(),
  }),
});

export const config = z.object({
  languages: texts,
  states: z.array(z.object({ code: text, name: text })),
  intentions: z.record(z.enum(MODES), texts),
  lifestyle: texts,
  causes: texts,
  prompts: texts,
  ideasUrl: text,
  region: text,
  operator: z.object({ name: maybeText, contact: maybeText }),
  demo: z
    .object({ code: text, accounts: z.array(z.object({ email: text, name: text, about: text })) })
    .nullable(),
});

export const entry = z.object({
  status: z.enum(['member', 'new', 'blocked']),
  token: text.optional(),
});

export const person = z.object({ id: text, displayName: text, photoUrl: maybeText });

const selfDescription = {
  displayName: text,
  gender: z.enum(GENDERS),
  genderLabel: maybeText,
  pronouns: maybeText,
  causes: texts,
  answers: z.array(z.object({ prompt: text, text })),
  bio: text,
  heightCm: whole,
  state: text,
};

const shownWithIt = {
  intentions: texts,
  lifestyle: texts,
  voiceUrl: maybeText,
  voiceSeconds: maybeNumber,
};

export const card = z.object({
  id: text,
  age: whole,
  ...selfDescription,
  ...shownWithIt,
  distanceBand: z.enum(DISTANCE_BANDS).nullable(),
  photos: z.array(z.object({ id: text, url: text })),
});

export const profile = z.object({
  userId: text,
  ...selfDescription,
  ...shownWithIt,
  modes: z.record(z.enum(MODES), yesOrNo),
  voiceId: maybeText,
  geoLat: maybeNumber,
  geoLng: maybeNumber,
  dailyLimit: whole,
  timeZone: text,
  language: maybeText,
  hidden: yesOrNo,
  notifications: yesOrNo,
  mail: yesOrNo,
  mailAsked: yesOrNo,
});

export const photo = z.object({
  id: text,
  clientId: maybeText,
  url: maybeText,
  thumbUrl: maybeText,
  order: whole,
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: maybeText,
  held: yesOrNo,
  canAskReview: yesOrNo,
});

export const upload = z.object({ id: text, url: text, status: photo.shape.status });

export const filters = z.object({
  genders: texts,
  ageMin: whole,
  ageMax: whole,
  heightMin: maybeNumber,
  heightMax: maybeNumber,
  distanceKm: maybeNumber,
  states: texts,
  intentions: texts,
  lifestyle: texts,
});

export const account = z.object({
  id: text,
  email: text,
  birthDate: text,
  age: whole,
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended']),
  profile: profile.nullable(),
  photos: z.array(photo),
  voice: z.object({ id: text, url: text, seconds: whole }).nullable(),
  notices: z.array(z.object({ id: text, kind: text, content: text, note: text, createdAt: text })),
  emailChange: z.object({ email: text, dueAt: text }).nullable(),
  suspension: z.object({ note: text, appeal: z.enum(['open', 'dismissed']).nullable() }).nullable(),
});

export const accountExport = account.extend({
  createdAt: text,
  termsAcceptedAt: text,
  filters: z.record(z.enum(MODES), filters),
  records: z.record(text, z.array(z.record(text, z.union([text, whole, z.null()])))),
});

export const deck = z.object({
  state: z.enum(['mode_off', 'photo_needed', 'paused', 'card', 'limit', 'empty']),
  card: card.nullable(),
  shown: whole,
  limit: whole,
  resetsAt: text,
  unstarted: texts,
  rested: yesOrNo,
  widen: texts.optional(),
});

const anyMessage = { id: text, seq: whole, senderId: text, clientId: text, text, sentAt: text };

export const message = z.object({
  ...anyMessage,
  matchId: text,
  kind: z.enum(['text', 'farewell']),
  removed: yesOrNo,
});

export const roomMessage = z.object({
  ...anyMessage,
  roomId: text,
  senderName: text,
  senderTag: text,
  senderNameKey: text,
});

export const match = z.object({
  id: text,
  mode: z.enum(MODES),
  state: z.enum(['unstarted', 'active', 'closed']),
  createdAt: text,
  person,
  lastMessage: message.nullable(),
  blocked: z.literal(true).optional(),
  seen: yesOrNo,
  readSeq: whole,
  receivedSeq: whole,
  unread: yesOrNo,
  waitingForReply: yesOrNo,
});

export const swipe = z.object({ id: text, match: match.nullable() });

export const pass = z.object({ id: text, person });

export const room = z.object({
  id: text,
  theme: text,
  description: text,
  memberCount: whole,
  joined: yesOrNo,
  slowUntil: text.nullable(),
  closedToNewUntil: text.nullable(),
  closedToYou: yesOrNo,
});

export const made = z.object({ id: text });
