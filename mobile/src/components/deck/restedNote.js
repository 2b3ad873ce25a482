import { DAY, RESTS_AFTER_DAYS } from '@left-leaning-dating/rules';
import { ScrollView } from 'react-native';
import { t } from '../../language';
import { usePreference } from '../../store';
import { ActionNotice } from '../common/actionNotice';
import { useLargeText } from '../common/largeText';

/** Above the deck on the day of a member's return. Once put away, it comes back only after another rest. */
export function RestedNote({ deck, children }) {
  const [readAt, setReadAt] = usePreference('restedNoteReadAt', 0);
  const large = useLargeText();
  const today = Date.parse(deck?.resetsAt);
  const note = deck?.rested && today - readAt >= RESTS_AFTER_DAYS * DAY && (
    <ActionNotice
      text={t('deck.rested.text', { days: RESTS_AFTER_DAYS })}
      label={t('deck.rested.dismiss')}
      onPress={() => setReadAt(today)}
    />
  );
  // With large text it would leave a card no room, so it is read first.
  if (note && large) return <ScrollView>{note}</ScrollView>;
  return (
    <>
      {note}
      {children}
    </>
  );
}
