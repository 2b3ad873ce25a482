import { useNavigation } from '@react-navigation/native';
import { openContact, openPage, SITE_PAGES } from '../../gateways/links';
import { t } from '../../language';
import { useConfig } from '../../store';
import { useTheme } from '../../theme';
import { Icon } from '../common/icon';
import { ListRow } from '../common/listRow';
import { Panel } from '../common/panel';
import { toastOutcome } from '../common/toast';

function OutsideRow({ url, open = openPage, ...row }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="link"
      right={<Icon name="open-outline" size={18} color={colors.border} />}
      onPress={() => toastOutcome(open(url))}
      {...row}
    />
  );
}

export function AboutPanel() {
  const navigation = useNavigation();
  const { ideasUrl, operator } = useConfig().data ?? {};
  return (
    <Panel title={t('settings.about.title')}>
      {ideasUrl ? (
        <OutsideRow
          icon="bulb-outline"
          title={t('settings.about.ideas')}
          text={t('settings.about.ideasHint')}
          url={ideasUrl}
        />
      ) : null}
      <OutsideRow
        icon="document-text-outline"
        title={t('settings.about.terms')}
        url={SITE_PAGES.terms}
      />
      <OutsideRow
        icon="lock-closed-outline"
        title={t('settings.about.privacy')}
        url={SITE_PAGES.privacy}
      />
      <OutsideRow
        icon="shield-outline"
        title={t('settings.about.childSafety')}
        url={SITE_PAGES.childSafety}
      />
      {operator?.contact ? (
        <OutsideRow
          icon="mail-outline"
          title={t('settings.about.contact')}
          text={operator.contact}
          url={operator.contact}
          open={openContact}
        />
      ) : null}
      <ListRow
        icon="information-circle-outline"
        title={t('about.row')}
        onPress={() => navigation.navigate('About')}
      />
    </Panel>
  );
}
