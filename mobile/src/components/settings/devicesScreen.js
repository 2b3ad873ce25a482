import { useState } from 'react';
import { formatDateTime, t } from '../../language';
import { useEndOtherSessionMutation, useSessions } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { showToast } from '../common/toast';

const ICONS = {
  ios: 'logo-apple',
  android: 'logo-android',
  web: 'globe-outline',
  other: 'phone-portrait-outline',
};

function described({ id, current, platform, lastUsedAt }) {
  const kind = Object.hasOwn(ICONS, platform) ? platform : 'other';
  const used = current
    ? t('devices.thisOne')
    : t('devices.lastUsed', { when: formatDateTime(lastUsedAt, 'dayMonth') });
  return { id, current, used, icon: ICONS[kind], name: t(`devices.kinds.${kind}`) };
}

function EndSheet({ device, onClose }) {
  const [endSession, { isLoading, error }] = useEndOtherSessionMutation();

  async function confirm() {
    if ((await endSession(device.id)).error) return;
    showToast(t('devices.ended'));
    onClose();
  }

  return (
    <Confirm
      visible
      title={t('devices.endTitle')}
      text={t('devices.endText')}
      confirmLabel={t('devices.endYes')}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onClose={onClose}
    >
      <ListRow icon={device.icon} title={device.name} text={device.used} />
    </Confirm>
  );
}

function DeviceRow({ device, onEnd }) {
  const end = (
    <Button
      compact
      kind="secondary"
      label={t('devices.end')}
      spoken={t('devices.endSpoken', { name: device.name, used: device.used })}
      onPress={() => onEnd(device)}
    />
  );
  return (
    <ListRow
      icon={device.icon}
      title={device.name}
      text={device.used}
      right={!device.current && end}
    />
  );
}

export default function DevicesScreen() {
  const sessions = useSessions();
  const [chosen, setChosen] = useState(null);
  return (
    <Screen title={t('devices.title')} scroll={false}>
      <PagedList
        query={sessions}
        ListHeaderComponent={<AppText tone="soft">{t('devices.about')}</AppText>}
        renderItem={({ item }) => <DeviceRow device={described(item)} onEnd={setChosen} />}
      />
      {chosen && <EndSheet device={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
