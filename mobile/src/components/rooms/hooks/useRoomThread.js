import { ROOM_RULES } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { localError, t } from '../../../language';
import { useThread } from '../../../store';

const TOO_SOON = localError('room_slowed', 'rooms.waitYourTurn');

// Messages that an earlier release saved on the phone have no key.
const nameKeyOf = (entry) => entry.senderNameKey ?? entry.senderName;

/** Where two people have one name, or names that look alike, each gets their tag beside it. */
function withNamesTold(entries) {
  const firstBearer = new Map();
  const shared = new Set();
  for (const entry of entries.filter(({ senderId }) => senderId)) {
    const key = nameKeyOf(entry);
    if (!firstBearer.has(key)) firstBearer.set(key, entry.senderId);
    else if (firstBearer.get(key) !== entry.senderId) shared.add(key);
  }
  return entries.map((entry) => {
    const { senderName: name, senderTag: tag } = entry;
    if (!tag || !shared.has(nameKeyOf(entry))) return entry;
    return { ...entry, senderName: t('rooms.namesake', { name, tag }) };
  });
}

/** A room's thread. While it is `slowed`, a message that would be refused stays in the composer. */
export function useRoomThread(roomId, slowed) {
  const thread = useThread({ roomId }, useIsFocused());
  const entries = useMemo(() => withNamesTold(thread.entries), [thread.entries]);
  const sentAt = useRef(0);

  async function send() {
    if (!slowed) return thread.send();
    if (Date.now() - sentAt.current < ROOM_RULES.slowGap) return { error: TOO_SOON };
    const answer = await thread.send();
    if (!answer.error) sentAt.current = Date.now();
    return answer;
  }

  return { ...thread, entries, send };
}
