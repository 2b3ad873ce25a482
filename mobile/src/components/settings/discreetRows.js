import { useState } from 'react';
import { Platform } from 'react-native';
import { askForOwner, plainIcon } from '../../gateways/discretion';
import { t } from '../../language';
import { ErrorText } from '../common/field';
import { SwitchRow } from '../common/switchRow';
import { coverRefused, lockWanted } from './lock';

/** `change(on)` may resolve to the key of what stood in its way. */
function DeviceSwitch({ change, ...row }) {
  const [problem, setProblem] = useState(null);
  const onChange = async (on) => setProblem(await change(on).catch(() => 'discreet.notSaved'));
  return (
    <>
      <SwitchRow {...row} repeats={false} onChange={onChange} />
      <ErrorText>{problem && t(problem)}</ErrorText>
    </>
  );
}

/** A switch must not show a choice that the next start would not find. */
async function keep(setting, on) {
  const before = setting.get();
  try {
    await setting.set(on || null);
  } catch (error) {
    setting.set(before).catch(() => {});
    throw error;
  }
}

// Either way it asks: to show that it works, and so that whoever is handed the phone cannot end it.
async function switchLock(on) {
  const answer = await askForOwner();
  if (on && answer === 'unprotected') return 'discreet.lock.needsPasscode';
  return answer === 'refused' ? null : keep(lockWanted, on);
}

export function DiscreetRows() {
  const [plain, setPlain] = useState(plainIcon.isOn);

  async function switchIcon(on) {
    await plainIcon.set(on);
    setPlain(on);
  }

  return (
    <>
      <DeviceSwitch
        icon="lock-closed-outline"
        label={t('discreet.lock.title')}
        hint={t('discreet.lock.hint')}
        value={Boolean(lockWanted.useValue())}
        change={switchLock}
      />
      <DeviceSwitch
        icon="albums-outline"
        label={t('discreet.cover.title')}
        hint={t(`discreet.cover.${Platform.OS}`)}
        value={!coverRefused.useValue()}
        change={(on) => keep(coverRefused, !on)}
      />
      <DeviceSwitch
        icon="apps-outline"
        label={t(`discreet.icon.title.${Platform.OS}`)}
        hint={t(`discreet.icon.hint.${Platform.OS}`, { name: plainIcon.name })}
        value={plain}
        change={switchIcon}
      />
    </>
  );
}
