import { CASE_KINDS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCaseCounts, useCases } from '../../store';
import { space, useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { BarButton } from '../common/barButton';
import { Icon } from '../common/icon';
import { useLargeText } from '../common/largeText';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { Tappable } from '../common/tappable';
import { CaseTags } from './caseTags';
import { caseLine, KINDS, reasonsOf } from './caseWords';

const ALL = 'all';
// The server stops counting here.
const MOST_COUNTED = 1000;

function kindOptions(counts = {}) {
  const counted = (label, count) =>
    count ? `${label} ${count < MOST_COUNTED ? count : '999+'}` : label;
  return [
    { value: ALL, label: 'All' },
    ...CASE_KINDS.map((value) => ({ value, label: counted(KINDS[value].plural, counts[value]) })),
  ];
}

function CaseRow({ moderationCase, onPress }) {
  const { colors } = useTheme();
  const large = useLargeText();
  const spoken = [
    moderationCase.targetName,
    caseLine(moderationCase),
    ...reasonsOf(moderationCase),
  ].join(', ');
  return (
    <Tappable aria-label={spoken} onPress={onPress}>
      <Panel style={styles.row}>
        {!large && (
          <Icon
            name={KINDS[moderationCase.kind].icon}
            color={moderationCase.underage ? colors.danger : colors.brand}
          />
        )}
        <View style={styles.words}>
          <View>
            <AppText bold>{moderationCase.targetName}</AppText>
            <AppText variant="label" tone="muted">
              {caseLine(moderationCase)}
            </AppText>
          </View>
          <CaseTags moderationCase={moderationCase} />
        </View>
        {!large && <Icon name="chevron-forward" size={18} color={colors.border} />}
      </Panel>
    </Tappable>
  );
}

export default function QueueScreen({ navigation }) {
  const [kind, setKind] = useState(ALL);
  const counts = useCaseCounts();
  const cases = useCases(kind === ALL ? undefined : kind);
  // No event tells of a new case, so asking again reads the counts too.
  const refetch = () => Promise.all([cases.refetch(), counts.refetch()]);
  return (
    <Screen
      title="Moderation queue"
      scroll={false}
      actions={
        <BarButton
          label="Log"
          spoken="Decision log"
          onPress={() => navigation.navigate('DecisionLog')}
        />
      }
    >
      <Segmented
        label="Kind of case"
        options={kindOptions(counts.data)}
        value={kind}
        onChange={setKind}
        maxScale={1.5}
        style={styles.kinds}
      />
      <PagedList
        query={{ ...cases, refetch }}
        renderItem={({ item }) => (
          <CaseRow
            moderationCase={item}
            onPress={() => navigation.navigate('Case', { id: item.id })}
          />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'All clear',
          text: 'Nothing here is waiting for a moderator.',
          action: {
            label: 'Look again',
            kind: 'secondary',
            busy: cases.isFetching,
            onPress: refetch,
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { marginHorizontal: space.gutter, marginBottom: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.sm },
});
