import { DAILY_LIMITS, INTENTIONS, LIFESTYLE, OPEN_FILTERS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useAccount, useConfig, useFilters, useSaveFiltersMutation } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { BarButton } from '../common/barButton';
import { Button } from '../common/button';
import { Chips } from '../common/chips';
import { ErrorText } from '../common/field';
import { AgeFilter } from '../common/filters/ageFilter';
import { GendersFilter } from '../common/filters/gendersFilter';
import { StatesFilter } from '../common/filters/statesFilter';
import { LeaveGuard } from '../common/leaveGuard';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { useForm } from '../common/useForm';
import { DistanceFilter } from './distanceFilter';
import { HeightFilter } from './heightFilter';

function FiltersForm({ title, mode, filters }) {
  const savedLimit = useAccount().data.profile.dailyLimit;
  const config = useConfig();
  const [saveFilters] = useSaveFiltersMutation();
  const form = useForm({
    // The limit is sent only once chosen here, so that one set on another device stands.
    initial: { ...filters, dailyLimit: undefined },
    onSubmit: (chosen) => saveFilters({ mode, ...chosen }),
  });
  const change = (fields) => Object.entries(fields).forEach((entry) => form.set(...entry));
  const control = { filters: form.values, errors: form.errors, onChange: change };

  return (
    <Screen
      title={title}
      actions={
        <BarButton
          label={t('filters.reset')}
          spoken={t('filters.resetSpoken')}
          onPress={() => change(OPEN_FILTERS)}
        />
      }
      footer={
        <>
          <ErrorText>{form.problem}</ErrorText>
          <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <AppText variant="label" tone="soft">
        {t('filters.bothWays')}
      </AppText>
      <Panel style={styles.panel}>
        <GendersFilter {...control} />
        <AgeFilter {...control} />
        <HeightFilter {...control} />
      </Panel>
      <Panel>
        <DistanceFilter {...control} />
        <StatesFilter {...control} states={config.data?.states} query={config} />
      </Panel>
      <Panel style={styles.panel}>
        <Chips
          label={t('filters.names.intentions')}
          options={INTENTIONS[mode].map((id) => ({
            value: id,
            label: t(`profile.intentions.${id}`),
          }))}
          {...form.choice('intentions')}
        />
        <Chips
          label={t('filters.names.lifestyle')}
          hint={t('filters.lifestyleHint')}
          options={LIFESTYLE.map((id) => ({ value: id, label: t(`profile.lifestyle.${id}`) }))}
          {...form.choice('lifestyle')}
        />
      </Panel>
      <Panel>
        <Chips
          single
          label={t('filters.dailyLimit')}
          hint={t('filters.dailyLimitHint')}
          options={DAILY_LIMITS.map((most) => ({
            value: most,
            label: t('filters.aDay', { most }),
          }))}
          value={form.values.dailyLimit ?? savedLimit}
          onChange={(limit) => form.set('dailyLimit', limit === savedLimit ? undefined : limit)}
        />
        <AppText variant="label" tone="soft">
          {t('deck.howChosen')}
        </AppText>
      </Panel>
      <LeaveGuard when={form.dirty} saving={form.busy} done={form.done} />
    </Screen>
  );
}

export default function FiltersScreen({ route }) {
  const { mode } = route.params;
  const query = useFilters(mode);
  const title = t(`filters.title.${mode}`);
  // A form keeps what it opened with, so it waits for the server unless that cannot be reached.
  const [opened, setOpened] = useState(null);
  if (!opened && !query.isFetching && query.data) setOpened(query.data);
  if (opened) return <FiltersForm title={title} mode={mode} filters={opened} />;
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xl },
});
