import { PHOTO_FLAG_LABELS, REPORT_REASON_LABELS } from '@left-leaning-dating/rules';
import { clockTime, dayName } from '../common/chat/times';

export const KINDS = {
  report: { label: 'Report', plural: 'Reports', icon: 'flag-outline' },
  photo: { label: 'Photo', plural: 'Photos', icon: 'image-outline' },
  appeal: { label: 'Appeal', plural: 'Appeals', icon: 'hand-left-outline' },
};

export const reasonsOf = ({ kind, reasons }) =>
  reasons.map((id) => (kind === 'photo' ? PHOTO_FLAG_LABELS : REPORT_REASON_LABELS)[id] ?? id);

export const when = (time) => `${dayName(time)}, ${clockTime(time)}`;

/** "Report · 3 reporters · Today, 9:41 AM" */
export function caseLine({ kind, reporters, createdAt }) {
  const who = kind === 'report' && `${reporters} ${reporters === 1 ? 'reporter' : 'reporters'}`;
  return [KINDS[kind].label, who, when(createdAt)].filter(Boolean).join(' · ');
}

const DISMISSED = {
  report: 'Report dismissed',
  photo: 'Photo approved',
  appeal: 'Suspension kept',
};
const DONE = { remove: 'Content removed', suspend: 'Suspended', reverse: 'Decision reversed' };

export const outcomeOf = ({ action, caseKind }) => DONE[action] ?? DISMISSED[caseKind];

const CONTENT = {
  photo: 'Photo',
  voice: 'Voice clip',
  bio: 'Bio',
  name: 'Name',
  genderLabel: 'Gender description',
  message: 'Message',
};

/** A case's content, each item with a name that tells it from the others: "Photo 2". */
export const namedContent = (content) =>
  content.map((item) => {
    const alike = content.filter(({ kind }) => kind === item.kind);
    const number = alike.length > 1 && item.kind !== 'message' ? ` ${alike.indexOf(item) + 1}` : '';
    return { ...item, name: CONTENT[item.kind] + number };
  });
