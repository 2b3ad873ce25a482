import { useEffect, useRef } from 'react';
import { announce, useAnnounce } from '../announce';
import { senderOf, STATUS_WORDS, textOf } from './words';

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
    announce(`${senderOf(latest, otherName)}: ${textOf(latest)}`);
  }, [latest, loaded, otherName]);

  const { status, error } = entries.at(-1) ?? {};
  useAnnounce(status === 'failed' && STATUS_WORDS.failed);
  useAnnounce(status === 'refused' && `${STATUS_WORDS.refused}. ${error.message}`);
}
