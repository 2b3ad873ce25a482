// What staff are given. As in ./responses.js, a field that is not named here is dropped.
import { CASE_ACTIONS, CASE_KINDS } from '@left-leaning-dating/rules';
import { z } from 'zod';
import { card, failure } from './responses.js';

const text = z.string();
const maybeText = text.nullable();
const texts = z.array(text);
const whole = z.number();
const yesOrNo = z.boolean();

const caseStatus = z.enum(['open', 'actioned', 'dismissed', 'granted', 'withdrawn']);

const aboutMember = {
  id: text,
  targetUserId: text,
  targetName: text,
  targetStatus: z.enum(['active', 'suspended', 'deleted']),
  createdAt: text,
};

export const caseCounts = z.record(z.enum(CASE_KINDS), whole);

export const viewers = z.object({ openBy: texts });

export const caseSummary = viewers.extend({
  ...aboutMember,
  kind: z.enum(CASE_KINDS),
  status: caseStatus,
  underage: yesOrNo,
  secondLook: yesOrNo,
  reasons: texts,
  reporters: whole,
  reportCount: whole,
  excerpt: maybeText,
  thumbUrl: maybeText,
  photoStatus: maybeText,
  joinedAt: maybeText,
  earlierActions: whole,
  earlierDismissals: whole,
  groupSize: whole,
});

export const group = z.object({
  items: z.array(caseSummary.extend({ sharedIds: texts })),
  total: whole,
});

export const decision = z.object({
  ...aboutMember,
  caseId: text,
  caseKind: z.enum(CASE_KINDS),
  caseStatus,
  moderatorName: text,
  action: z.enum([...CASE_ACTIONS, 'reverse']),
  reasons: texts,
  note: text,
  ownNote: text,
  reversed: yesOrNo,
  reversedAction: z.enum(CASE_ACTIONS).nullable(),
  evidenceErased: yesOrNo,
});

export const outcomes = z.object({
  items: z.array(
    z.object({ id: text, decision: decision.optional(), error: failure.shape.error.optional() }),
  ),
});

// Copies made by the first release lack the last three.
const profileCopy = card
  .pick({
    ...{ displayName: true, age: true, gender: true, genderLabel: true, bio: true },
    ...{ heightCm: true, state: true, pronouns: true, causes: true, answers: true },
  })
  .partial({ pronouns: true, causes: true, answers: true });

const report = z.object({
  id: text,
  reporterId: text,
  byStaff: yesOrNo,
  mostlyDismissed: z.object({ dismissed: whole, decided: whole }).nullable(),
  context: text,
  reason: text,
  note: text,
  createdAt: text,
  profile: profileCopy.nullable(),
  idea: z.object({ id: text, text }).nullable(),
  messages: z.array(
    z.object({
      id: text,
      senderName: text,
      fromTarget: yesOrNo,
      reported: yesOrNo,
      text,
      sentAt: text,
    }),
  ),
});

const contentItem = z.object({
  id: text,
  kind: text,
  prompt: text.optional(),
  text: maybeText,
  url: maybeText,
  reported: yesOrNo,
  removed: yesOrNo,
});

export const caseDetail = caseSummary.extend({
  text: maybeText,
  evidenceErased: yesOrNo,
  suspensionId: maybeText,
  suspensions: whole,
  resembles: z.object({ name: text, joinedAt: text, url: text }).nullable(),
  content: z.array(contentItem),
  reports: z.array(report),
  history: z.array(decision),
});
