import { ROOM_RULES, SECOND } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { formatDateTime, t } from '../../language';
import { useRestrictRoomMutation } from '../../store';
import { AppText } from '../common/appText';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { Segmented } from '../common/segmented';
import { Sheet } from '../common/sheet';
import { SwitchRow } from '../common/switchRow';

const HOURS = [1, 6, 24];

function Restrictions({ room }) {
  const [hours, setHours] = useState(HOURS[0]);
  const [restrict, { error }] = useRestrictRoomMutation();
  const restriction = (field, until, hint) => ({
    value: Boolean(until),
    hint: until ? t('rooms.calm.until', { when: formatDateTime(until, 'dayMonth') }) : hint,
    onChange: (on) => restrict({ id: room.id, [field]: on ? hours : 0 }),
  });
  const slowHint = t('rooms.calm.slowHint', { seconds: ROOM_RULES.slowGap / SECOND });
  return (
    <>
      <AppText variant="label" tone="soft">
        {t('rooms.calm.howLong')}
      </AppText>
      <Segmented
        label={t('rooms.calm.howLong')}
        options={HOURS.map((count) => ({ value: count, label: t('rooms.calm.hours', { count }) }))}
        value={hours}
        onChange={setHours}
      />
      <SwitchRow
        label={t('rooms.calm.slow')}
        {...restriction('slowHours', room.slowUntil, slowHint)}
      />
      <SwitchRow
        label={t('rooms.calm.close')}
        {...restriction('closedToNewHours', room.closedToNewUntil, t('rooms.calm.closeHint'))}
      />
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}

/** For moderators: slows the room, or closes it to new accounts. */
export function CalmButton({ room }) {
  const [open, setOpen] = useState(false);
  const title = t('rooms.calm.title');
  return (
    <>
      <IconButton icon="shield-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Restrictions room={room} />
      </Sheet>
    </>
  );
}
