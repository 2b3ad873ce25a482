import { SMALLEST_GROUP } from '@left-leaning-dating/rules';
import { formatDateTime, t } from '../../language';
import { useHealth, useStateName } from '../../store';
import { AppText } from '../common/appText';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { BarList, WeekAxis, WeekChart } from './charts';

/** Figures that are read against each other are listed together, and share a scale. */
const PANELS = {
  members: [['present'], ['joined', 'setUp']],
  matches: [['matches', 'started', 'answered']],
  photos: [['held', 'overturned']],
  mail: [['mailSent', 'mailFailed']],
};

function Figures({ weeks, emptyDecks, queue }) {
  const stateName = useStateName();
  const empty = [
    ...emptyDecks.states.map(({ state, members }) => ({ label: stateName(state), count: members })),
    {
      label: t(emptyDecks.states.length ? 'health.empty.elsewhere' : 'health.empty.everywhere'),
      count: emptyDecks.elsewhere,
    },
  ];
  return (
    <>
      <AppText variant="label" tone="soft">
        {t('health.intro', { number: SMALLEST_GROUP })}
      </AppText>
      <Panel title={t('health.queue.title')}>
        <AppText>
          {queue.open
            ? t('health.queue.open', {
                count: queue.open,
                since: formatDateTime(queue.oldestAt, 'dayMonth'),
              })
            : t('health.queue.none')}
        </AppText>
      </Panel>
      {Object.entries(PANELS).map(([panel, groups]) => (
        <Panel key={panel} title={t(`health.panels.${panel}`)}>
          {groups.flatMap((group) =>
            group.map((name) => <WeekChart key={name} weeks={weeks} name={name} group={group} />),
          )}
          <WeekAxis weeks={weeks} />
        </Panel>
      ))}
      <Panel title={t('health.empty.title')}>
        <AppText variant="label" tone="soft">
          {t('health.empty.text')}
        </AppText>
        <BarList rows={empty} />
      </Panel>
    </>
  );
}

export default function HealthScreen() {
  const health = useHealth();
  return (
    <Screen title={t('health.title')} onlyText>
      <QueryView query={health}>{() => <Figures {...health.data} />}</QueryView>
    </Screen>
  );
}
