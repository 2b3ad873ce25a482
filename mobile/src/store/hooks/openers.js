import { openersFor } from '../chats/openers';
import { draftKey } from '../chats/threads';
import { usePreference } from './device';
import { useAccount, usePerson } from './reads';

/** `texts` is empty until the card is read. `choose` puts one in the draft, and sends nothing. */
export function useOpeners({ id: matchId, person, mode }) {
  const card = usePerson({ id: person.id, mode });
  const ownCauses = useAccount().data?.profile?.causes;
  const [, setDraft] = usePreference(draftKey({ matchId }), '');
  const texts = card.isLoading ? [] : openersFor(card.data, ownCauses);
  // It takes the place of another opener, and never of the member's own words.
  const choose = (text) =>
    setDraft((draft) => {
      const earlier = texts.find((it) => draft.includes(it));
      if (earlier) return draft.replace(earlier, () => text);
      return draft.trim() ? `${draft.trimEnd()}\n${text}` : text;
    });
  return { texts, choose };
}
