import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { useOtherViewers } from '../../store';
import { NAME_SCALE, space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { removalOf, reversalOf } from './caseActions';
import { standingOf } from './caseSummary';
import { CaseTags } from './caseTags';
import { caseLine, openBy } from './caseWords';
import { ContentEvidence, Original } from './contentEvidence';
import { DecisionRow } from './decisionRow';
import { RemovalContext } from './removeButton';
import { ReportEvidence } from './reportEvidence';

/** The keys of what a moderator should know before reading on. */
function circumstancesOf({ kind, status, targetStatus, photoStatus, suspensions, ...file }) {
  const open = status === 'open';
  return [
    !open && 'caseFile.note.closed',
    file.evidenceErased && 'caseFile.note.erased',
    kind !== 'appeal' && targetStatus === 'suspended' && 'caseFile.note.suspended',
    targetStatus === 'deleted' && 'caseFile.note.deleted',
    open && photoStatus === 'rejected' && 'caseFile.note.photoRejected',
    open && photoStatus === 'deleted' && 'caseFile.note.photoDeleted',
    open && kind === 'appeal' && suspensions > 1 && 'caseFile.note.otherSuspension',
    file.secondLook && 'caseFile.secondLookAsked',
  ].filter(Boolean);
}

function Changes({ moderationCase, seen }) {
  if (!moderationCase.reports.some(seen.isNew)) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={t('staffErrors.caseChanged')}>
      {seen.count < moderationCase.reportCount && (
        <Button compact label={t('notices.gotIt')} onPress={() => seen.catchUp(moderationCase)} />
      )}
    </Notice>
  );
}

function History({ moderationCase: { history, suspensions }, onChoose }) {
  return (
    <Panel title={t('caseFile.history')}>
      {history.length === 0 && <AppText tone="soft">{t('caseFile.noHistory')}</AppText>}
      {history.map((decision) => (
        <DecisionRow
          key={decision.id}
          decision={decision}
          onReverse={() => onChoose({ ...reversalOf(decision, suspensions), inHistory: true })}
        />
      ))}
    </Panel>
  );
}

export function CaseFile({ moderationCase, seen, onChoose, onOpenGroup }) {
  const { id, kind, status, content, groupSize, resembles } = moderationCase;
  const open = status === 'open';
  const appealed = moderationCase.history.find((it) => it.id === moderationCase.suspensionId);
  const others = useOtherViewers(id, open);
  const remove = open && kind === 'report' && ((contentId) => onChoose(removalOf(contentId)));
  return (
    <RemovalContext value={{ content, remove }}>
      {open && <Changes moderationCase={moderationCase} seen={seen} />}
      {others.length > 0 && <Notice icon="eye-outline">{openBy(others)}</Notice>}
      <View style={styles.summary}>
        <View>
          <AppText variant="heading" maxFontSizeMultiplier={NAME_SCALE}>
            {moderationCase.targetName}
          </AppText>
          <AppText variant="label" tone="soft">
            {caseLine(moderationCase)}
          </AppText>
          <AppText variant="label" tone="soft">
            {standingOf(moderationCase)}
          </AppText>
        </View>
        <CaseTags moderationCase={moderationCase} />
      </View>
      {circumstancesOf(moderationCase).map((key) => (
        <Notice key={key}>{t(key)}</Notice>
      ))}
      {open && groupSize > 1 && onOpenGroup && (
        <Button
          compact
          kind="secondary"
          icon="layers-outline"
          label={t('group.see', { count: groupSize })}
          onPress={onOpenGroup}
        />
      )}
      {kind === 'appeal' && moderationCase.text ? (
        <Panel title={t('caseFile.appeal')}>
          <AppText selectable>{moderationCase.text}</AppText>
          {open && appealed && <Notice title={t('caseFile.theyWereTold')}>{appealed.note}</Notice>}
        </Panel>
      ) : null}
      <ReportEvidence reports={moderationCase.reports} isNew={seen.isNew} />
      <ContentEvidence moderationCase={moderationCase} />
      {resembles && <Original resembles={resembles} />}
      <History moderationCase={moderationCase} onChoose={onChoose} />
    </RemovalContext>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
