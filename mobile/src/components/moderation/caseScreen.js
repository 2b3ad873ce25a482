import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCase } from '../../store';
import { NAME_SCALE, space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { actionsFor, removalOf } from './caseActions';
import { CaseTags } from './caseTags';
import { caseLine } from './caseWords';
import { ContentEvidence } from './contentEvidence';
import { DecisionRow } from './decisionRow';
import { DecisionSheet } from './decisionSheet';
import { RemovalContext } from './removeButton';
import { ReportEvidence } from './reportEvidence';

const STANDING = {
  suspended: 'This member is suspended.',
  deleted: 'This member has deleted their account. A suspension still bars their email.',
};

function CaseFile({ moderationCase }) {
  const standing = moderationCase.kind !== 'appeal' && STANDING[moderationCase.targetStatus];
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="heading" maxFontSizeMultiplier={NAME_SCALE}>
          {moderationCase.targetName}
        </AppText>
        <AppText variant="label" tone="soft">
          {caseLine(moderationCase)}
        </AppText>
        <CaseTags moderationCase={moderationCase} />
      </View>
      {moderationCase.status !== 'open' && <Notice tone="success">This case is closed.</Notice>}
      {standing ? <Notice>{standing}</Notice> : null}
      {moderationCase.text ? (
        <Panel title={moderationCase.kind === 'appeal' ? 'Their appeal' : 'Second look'}>
          <AppText selectable>{moderationCase.text}</AppText>
        </Panel>
      ) : null}
      <ReportEvidence reports={moderationCase.reports} />
      <ContentEvidence moderationCase={moderationCase} />
      <Panel title="History">
        {moderationCase.history.length === 0 && (
          <AppText tone="soft">No earlier decisions.</AppText>
        )}
        {moderationCase.history.map((decision) => (
          <DecisionRow key={decision.id} decision={decision} />
        ))}
      </Panel>
    </>
  );
}

export default function CaseScreen({ navigation, route }) {
  const query = useCase(route.params.id);
  const moderationCase = query.data;
  const [choice, setChoice] = useState(null);

  function leave() {
    setChoice(null);
    if (navigation.isFocused()) navigation.goBack();
  }

  const open = moderationCase?.status === 'open';
  const removeOne =
    open && moderationCase.kind === 'report' ? (id) => setChoice(removalOf(id)) : null;
  const footer = open && (
    <ButtonRow>
      {actionsFor(moderationCase).map((it) => (
        <Button
          key={it.action}
          compact
          kind={it.kind}
          label={it.label}
          onPress={() => setChoice(it)}
          style={styles.action}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen title="Case" footer={footer}>
      <RemovalContext value={removeOne}>
        <QueryView query={query}>{() => <CaseFile moderationCase={moderationCase} />}</QueryView>
      </RemovalContext>
      {choice && (
        <DecisionSheet
          choice={choice}
          moderationCase={moderationCase}
          onClose={() => setChoice(null)}
          onDone={leave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  action: { flexGrow: 1 },
});
