import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDecisions } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { reversal } from './caseActions';
import { outcomeOf } from './caseWords';
import { DecisionRow } from './decisionRow';
import { DecisionSheet } from './decisionSheet';

function Entry({ decision, onOpen, onReverse }) {
  const about = `${outcomeOf(decision)}, ${decision.targetName}`;
  return (
    <Panel style={styles.entry}>
      <AppText bold>{decision.targetName}</AppText>
      <DecisionRow decision={decision} />
      <ButtonRow style={styles.buttons}>
        <Button
          compact
          kind="ghost"
          label="See case"
          spoken={`See case: ${about}`}
          onPress={onOpen}
        />
        {decision.action !== 'reverse' && !decision.reversed && (
          <Button
            compact
            kind="secondary"
            label="Reverse"
            spoken={`Reverse: ${about}`}
            onPress={onReverse}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}

export default function DecisionLogScreen({ navigation }) {
  const decisions = useDecisions();
  const [choice, setChoice] = useState(null);
  return (
    <Screen title="Decision log" scroll={false}>
      <PagedList
        query={decisions}
        renderItem={({ item }) => (
          <Entry
            decision={item}
            onOpen={() => navigation.navigate('Case', { id: item.caseId })}
            onReverse={() => setChoice(reversal(item.id))}
          />
        )}
        empty={{
          icon: 'time-outline',
          title: 'No decisions yet',
          text: 'Every decision is listed here, and can be reversed.',
          action: { label: 'Back to the queue', onPress: () => navigation.goBack() },
        }}
      />
      {choice && <DecisionSheet choice={choice} onClose={() => setChoice(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, paddingBottom: space.md },
  buttons: { justifyContent: 'flex-end' },
});
