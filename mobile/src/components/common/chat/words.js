import { t } from '../../../language';

/** A message as its reader sees it. A farewell is stored as its kind, and worded here. */
export function textOf({ removed, kind, text }) {
  if (removed) return t('chats.message.removed');
  return kind === 'farewell' ? t('chats.farewell.text') : text;
}

export const senderOf = (entry, otherName) =>
  entry.own ? t('chats.message.you') : (entry.senderName ?? otherName);

export const statusOf = ({ status }) => t(`outbox.status.${status}`);

export const refusalOf = ({ error }) => t('outbox.refusedBecause', { reason: error.message });
