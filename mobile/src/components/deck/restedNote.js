import { DAY, RESTS_AFTER_DAYS } from '@left-leaning-dating/rules';
import { t } from '../../language';
import { usePreference } from '../../store';
import { ActionNotice } from '../common/actionNotice';

/** For the day of a member's return. Once put away, it comes back only after another rest. */
export function RestedNote({ resetsAt }) {
  const [readAt, setReadAt] = usePreference('restedNoteReadAt', 0);
  const today = Date.parse(resetsAt);
  if (today - readAt < RESTS_AFTER_DAYS * DAY) return null;
  return (
    <ActionNotice
      text={t('deck.rested.text', { days: RESTS_AFTER_DAYS })}
      label={t('deck.rested.dismiss')}
      onPress={() => setReadAt(today)}
    />
  );
}
