import { t } from '../../language';
import { useLocation } from '../../store';
import { ErrorText } from '../common/field';
import { LanguageChoice } from '../common/languageChoice';
import { ListRow } from '../common/listRow';
import { ModeSwitches } from '../common/modeSwitches';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { SwitchRow } from '../common/switchRow';
import { showToast } from '../common/toast';
import { AboutPanel } from './aboutPanel';
import { AccountPanel } from './accountPanel';
import { DiscreetRows } from './discreetRows';
import { SignInPanel } from './signInPanel';
import { useProfileSetting } from './hooks/useProfileSetting';
import { NotificationsPanel } from './notificationsPanel';
import { ThemeRow } from './themeRow';

function SettingSwitch({ profile, name, ...row }) {
  const { error, ...control } = useProfileSetting(profile, name);
  return (
    <>
      <SwitchRow {...row} {...control} />
      <ErrorText>{error}</ErrorText>
    </>
  );
}

export default function SettingsScreen({ account: { email, emailChange, profile }, navigation }) {
  const modes = useProfileSetting(profile, 'modes');
  const location = useLocation();

  async function switchLocation(on) {
    if (on) navigation.navigate('LocationPrompt');
    else if (await location.turnOff()) showToast(t('settings.locationErased'));
  }

  return (
    <Screen title={t('settings.title')}>
      <Panel title={t('settings.modes')}>
        <ModeSwitches {...modes} />
      </Panel>
      <Panel title={t('settings.privacy')}>
        <SettingSwitch
          profile={profile}
          name="hidden"
          icon="eye-off-outline"
          label={t('settings.hide')}
          hint={t('profile.hidden.meaning')}
        />
        <SwitchRow
          icon="location-outline"
          label={t('settings.location')}
          hint={t('settings.locationHint')}
          value={location.isOn && !location.busy}
          onChange={switchLocation}
        />
        <ErrorText>{location.problem?.message}</ErrorText>
        <ListRow
          icon="people-outline"
          title={t('hideFrom.title')}
          text={t('hideFrom.summary')}
          onPress={() => navigation.navigate('HideFrom')}
        />
        <ListRow
          icon="ban-outline"
          title={t('settings.blocked')}
          onPress={() => navigation.navigate('Blocks')}
        />
      </Panel>
      <NotificationsPanel profile={profile} />
      <Panel title={t('settings.device')}>
        <LanguageChoice />
        <ThemeRow />
        <DiscreetRows />
      </Panel>
      <AboutPanel />
      <SignInPanel emailChange={emailChange} />
      <AccountPanel email={email} />
    </Screen>
  );
}
