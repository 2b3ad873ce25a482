// What set-up asks before the member is shown to anyone.
import { t } from '../../language';
import { useConfig, useHideFrom, useMailPreview } from '../../store';
import { AppText } from '../common/appText';
import { AgeFilter } from '../common/filters/ageFilter';
import { GendersFilter } from '../common/filters/gendersFilter';
import { StatesFilter } from '../common/filters/statesFilter';
import { HideFromList } from '../common/hideFromList';
import { MailChoice } from '../common/mailChoice';
import { Panel } from '../common/panel';
import { SwitchRow } from '../common/switchRow';

export function DeckChoices(choice) {
  const config = useConfig();
  return (
    <>
      <AppText variant="label" tone="soft">
        {t('setup.deck.text')}
      </AppText>
      <GendersFilter {...choice} hint={t('setup.deck.anyone')} />
      <AgeFilter {...choice} />
      <StatesFilter {...choice} states={config.data?.states} query={config} />
    </>
  );
}

export function PrivacyChoices({ choices, onChange, onUnsaved }) {
  const preview = useMailPreview();
  const hideFrom = useHideFrom();
  return (
    <>
      <AppText tone="soft">{t('setup.privacy.text')}</AppText>
      <Panel>
        <SwitchRow
          icon="eye-off-outline"
          label={t('setup.privacy.startHidden')}
          value={choices.hidden}
          onChange={(hidden) => onChange({ hidden })}
        />
        <AppText variant="label" tone="soft">
          {t('profile.hidden.meaning')}
        </AppText>
      </Panel>
      <Panel title={t('hideFrom.title')}>
        <HideFromList {...hideFrom} onUnsaved={onUnsaved} />
      </Panel>
      <Panel>
        <MailChoice
          preview={preview}
          value={choices.mail}
          onChange={(mail) => onChange({ mail })}
        />
      </Panel>
    </>
  );
}
