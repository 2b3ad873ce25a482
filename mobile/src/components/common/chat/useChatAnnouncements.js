import { useEffect, useRef } from 'react';
import { t } from '../../../language';
import { announce, useAnnounce } from '../announce';
import { refusalOf, senderOf, statusOf, textOf } from './words';

/** Reads out what arrives after the history has loaded, and what could not be sent. */
export function useChatAnnouncements({ entries, loaded }, otherName) {
  const latest = entries.findLast((entry) => !entry.own);
  const heard = useRef(null);
  useEffect(() => {
    if (!loaded && heard.current === null) return;
    const seq = latest?.seq ?? 0;
    heard.current ??= seq;
    if (seq <= heard.current) return;
    heard.current = seq;
    announce(
      t('chats.message.arrived', { sender: senderOf(latest, otherName), text: textOf(latest) }),
    );
  }, [latest, loaded, otherName]);

  const unsent = entries.findLast(({ status }) => status !== 'sent' && status !== 'sending');
  useAnnounce(unsent && (unsent.status === 'refused' ? refusalOf(unsent) : statusOf(unsent)));
}
