import {
  DAILY_LIMITS,
  INTENTION_LABELS,
  INTENTIONS,
  LIFESTYLE_LABELS,
  LIMITS,
  MODE_LABELS,
  OPEN_FILTERS,
} from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  useAccount,
  useChangeProfileMutation,
  useFilters,
  useSaveFiltersMutation,
} from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { BarButton } from '../common/barButton';
import { Button } from '../common/button';
import { heightInWords } from '../common/card/cardWords';
import { Chips, optionsOf } from '../common/chips';
import { ErrorText } from '../common/field';
import { LeaveGuard } from '../common/leaveGuard';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { useForm } from '../common/useForm';
import { DistanceFilter } from './distanceFilter';
import { RangeFilter } from './rangeFilter';
import { StatesFilter } from './statesFilter';

const SHOW_ME = optionsOf({ woman: 'Women', man: 'Men', nonbinary: 'Nonbinary people' });
const LIMIT_OPTIONS = DAILY_LIMITS.map((value) => ({ value, label: `${value} a day` }));

function AgeAndHeight({ form }) {
  const { ageMin, ageMax, heightMin, heightMax } = form.values;
  return (
    <>
      <RangeFilter
        label="Age"
        names={['Youngest age', 'Oldest age']}
        min={LIMITS.ageMin}
        max={LIMITS.ageFilterMax}
        low={ageMin}
        high={ageMax}
        inWords={String}
        error={form.errors.ageMin ?? form.errors.ageMax}
        onChange={(low, high) => {
          form.set('ageMin', low);
          form.set('ageMax', high);
        }}
      />
      <RangeFilter
        label="Height"
        names={['Shortest height', 'Tallest height']}
        min={LIMITS.heightMin}
        max={LIMITS.heightMax}
        low={heightMin ?? LIMITS.heightMin}
        high={heightMax ?? LIMITS.heightMax}
        inWords={heightInWords}
        error={form.errors.heightMin ?? form.errors.heightMax}
        onChange={(low, high) => {
          form.set('heightMin', low === LIMITS.heightMin ? null : low);
          form.set('heightMax', high === LIMITS.heightMax ? null : high);
        }}
      />
    </>
  );
}

function FiltersForm({ title, mode, filters }) {
  const navigation = useNavigation();
  const savedLimit = useAccount().data.profile.dailyLimit;
  const [saveFilters] = useSaveFiltersMutation();
  const [changeProfile] = useChangeProfileMutation();
  const form = useForm({
    initial: { ...filters, dailyLimit: savedLimit },
    async onSubmit({ dailyLimit, ...chosen }) {
      await saveFilters({ mode, ...chosen }).unwrap();
      if (dailyLimit !== savedLimit) await changeProfile({ dailyLimit }).unwrap();
      navigation.goBack();
    },
  });
  const reset = () => Object.entries(OPEN_FILTERS).forEach((entry) => form.set(...entry));

  return (
    <Screen
      title={title}
      actions={<BarButton label="Reset" spoken="Reset filters" onPress={reset} />}
      footer={
        <>
          <ErrorText>{form.problem}</ErrorText>
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <AppText variant="label" tone="soft">
        Filters work both ways: you meet people whose filters you fit too. Choosing nothing means
        anyone.
      </AppText>
      <Panel style={styles.panel}>
        <Chips label="Show me" options={SHOW_ME} {...form.choice('genders')} />
        <AgeAndHeight form={form} />
      </Panel>
      <Panel>
        <DistanceFilter {...form.choice('distanceKm')} />
        <StatesFilter {...form.choice('states')} />
      </Panel>
      <Panel style={styles.panel}>
        <Chips
          label="Intentions"
          options={optionsOf(INTENTION_LABELS, INTENTIONS[mode])}
          {...form.choice('intentions')}
        />
        <Chips
          label="Lifestyle"
          hint="Sharing one is enough."
          options={optionsOf(LIFESTYLE_LABELS)}
          {...form.choice('lifestyle')}
        />
      </Panel>
      <Panel>
        <Chips
          single
          label="Daily limit"
          hint="Dating and friendship each get this many cards."
          options={LIMIT_OPTIONS}
          {...form.choice('dailyLimit')}
        />
      </Panel>
      <LeaveGuard when={form.dirty && !form.busy} />
    </Screen>
  );
}

export default function FiltersScreen({ route }) {
  const { mode } = route.params;
  const query = useFilters(mode);
  const title = `${MODE_LABELS[mode]} filters`;
  // The saved copy may be stale, so the form waits for the server unless it cannot be reached.
  const current = query.currentData ?? (query.error && query.data);
  if (current) return <FiltersForm title={title} mode={mode} filters={current} />;
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xl },
});
