import { DAY, HOUR, MINUTE } from '@left-leaning-dating/rules';
import { formatDateTime, formatList, t } from '../../language';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const when = (time) => formatDateTime(time, 'dayMonth');

export const reasonLabel = (kind, id) =>
  kind === 'photo' ? t(`photoFlags.${id}`) : t(`reportReasons.${id}`);

const elapsed = (time) => Date.now() - Date.parse(time);

// Each unit, and from how long on it is used.
const UNITS = [
  ['months', 30 * DAY, 60 * DAY],
  ['days', DAY, 2 * DAY],
  ['hours', HOUR, HOUR],
  ['minutes', MINUTE, MINUTE],
];

function span(time) {
  const length = elapsed(time);
  const [unit, size] = UNITS.find(([, , from]) => length >= from) ?? ['now', Infinity];
  return { unit, count: Math.floor(length / size) };
}

export function waited({ createdAt }) {
  const { unit, count } = span(createdAt);
  return t(`queue.waited.${unit}`, { count });
}

export function joined({ joinedAt }) {
  if (!joinedAt) return t('queue.accountDeleted');
  const { unit, count } = span(joinedAt);
  return t(`queue.joined.${unit}`, { count });
}

/** Raids are made of new accounts. */
export const isEstablished = ({ joinedAt }) => Boolean(joinedAt) && elapsed(joinedAt) > 7 * DAY;

export const earlier = ({ earlierActions, earlierDismissals }) =>
  dotted(
    earlierActions && t('queue.earlierActions', { count: earlierActions }),
    earlierDismissals && t('queue.earlierDismissals', { count: earlierDismissals }),
  );

export const openBy = (names) =>
  t('queue.openBy', { names: formatList(names), count: names.length });

/** "Report · 3 reporters · Waiting 2 h" */
export function caseLine(moderationCase) {
  const { kind, secondLook, reporters, status, createdAt } = moderationCase;
  return dotted(
    secondLook ? t('caseFile.secondLook') : t(`queue.kind.${kind}`),
    reporters > 1 && t('queue.reporters', { count: reporters }),
    status === 'open' ? waited(moderationCase) : when(createdAt),
  );
}

function outcomeId({ action, reversedAction, caseKind, caseStatus, reversed }) {
  if (action === 'dismiss')
    return caseKind === 'appeal' || caseStatus !== 'actioned' || reversed ? caseKind : 'closed';
  if (action !== 'reverse') return action;
  if (reversedAction === 'suspend') return caseKind === 'appeal' ? 'granted' : 'lifted';
  return 'reverse';
}

export const outcomeOf = (decision) => t(`decisionLog.outcome.${outcomeId(decision)}`);

const causesIn = (ids) => formatList(ids.split(',').map((id) => t(`profile.causes.${id}`)));

/** A case's content, each item with a name that tells it from the others: "Photo 2". */
export const namedContent = (content) =>
  content.map((item) => {
    const alike = content.filter(({ kind }) => kind === item.kind);
    const name = t(`caseFile.content.${item.kind}`);
    const numbered = alike.length > 1 && item.kind !== 'message';
    const number = alike.indexOf(item) + 1;
    const text = item.kind === 'causes' ? causesIn(item.text) : item.text;
    return { ...item, text, name: numbered ? t('caseFile.numbered', { name, number }) : name };
  });
