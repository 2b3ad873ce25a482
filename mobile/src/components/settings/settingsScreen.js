import { useLocation } from '../../store';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { ModeSwitches } from '../common/modeSwitches';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { SwitchRow } from '../common/switchRow';
import { showToast } from '../common/toast';
import { AboutPanel } from './aboutPanel';
import { AccountPanel } from './accountPanel';
import { useProfileSetting } from './hooks/useProfileSetting';

function SettingSwitch({ profile, name, ...row }) {
  const { error, ...control } = useProfileSetting(profile, name);
  return (
    <>
      <SwitchRow {...row} {...control} />
      <ErrorText>{error}</ErrorText>
    </>
  );
}

export default function SettingsScreen({ account: { email, profile }, navigation }) {
  const modes = useProfileSetting(profile, 'modes');
  const location = useLocation();

  async function switchLocation(on) {
    if (on) navigation.navigate('LocationPrompt');
    else if (await location.turnOff())
      showToast('Your location is erased, and the distance filter is off.');
  }

  return (
    <Screen title="Settings">
      <Panel title="I'm here for">
        <ModeSwitches {...modes} />
      </Panel>
      <Panel title="Privacy">
        <SettingSwitch
          profile={profile}
          name="hidden"
          icon="eye-off-outline"
          label="Hide my profile"
          hint="Stay out of decks and keep your conversations."
        />
        <SwitchRow
          icon="location-outline"
          label="Location"
          hint="Rounded, and used only for distance."
          value={location.isOn && !location.busy}
          onChange={switchLocation}
        />
        <ErrorText>{location.problem?.message}</ErrorText>
        <SettingSwitch
          profile={profile}
          name="notifications"
          icon="notifications-outline"
          label="Notifications"
          hint="They never show a name or a message."
        />
        <ListRow
          icon="ban-outline"
          title="Blocked members"
          onPress={() => navigation.navigate('Blocks')}
        />
      </Panel>
      <AboutPanel />
      <AccountPanel email={email} />
    </Screen>
  );
}
