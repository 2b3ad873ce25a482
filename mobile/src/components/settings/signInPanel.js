import { useNavigation } from '@react-navigation/native';
import { formatDate, t } from '../../language';
import { ListRow } from '../common/listRow';
import { Panel } from '../common/panel';

export function SignInPanel({ emailChange }) {
  const navigation = useNavigation();
  return (
    <Panel title={t('devices.panel')}>
      <ListRow
        icon="mail-outline"
        title={t('emailChange.title')}
        text={emailChange && t('emailChange.dueOn', { when: formatDate(emailChange.dueAt) })}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </Panel>
  );
}
