import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useDecisions, useReverseDecisionMutation } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { showToast } from '../common/toast';
import { reversalOf } from './caseActions';
import { outcomeOf } from './caseWords';
import { DecisionRow } from './decisionRow';
import { useDecisionSheet } from './useDecisionSheet';

export default function DecisionLogScreen({ navigation }) {
  const decisions = useDecisions();
  const [reverse] = useReverseDecisionMutation();
  const { choice, choose, finish, draw } = useDecisionSheet();

  async function onSubmit(typed) {
    showToast(outcomeOf(await reverse({ id: choice.decisionId, ...typed }).unwrap()));
    finish();
  }

  return (
    <Screen title={t('decisionLog.title')} scroll={false}>
      <PagedList
        query={decisions}
        renderItem={({ item }) => (
          <Panel style={styles.entry}>
            <AppText bold>{item.targetName}</AppText>
            <DecisionRow
              decision={item}
              onOpen={() => navigation.push('Case', { id: item.caseId })}
              onReverse={() => choose(reversalOf(item))}
            />
          </Panel>
        )}
        empty={{
          icon: 'time-outline',
          title: t('decisionLog.empty.title'),
          text: t('decisionLog.empty.text'),
          action: { label: t('decisionLog.empty.back'), onPress: () => navigation.goBack() },
        }}
      />
      {choice && draw({ onSubmit })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingBottom: space.sm },
});
