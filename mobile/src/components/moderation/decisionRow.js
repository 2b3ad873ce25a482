import { StyleSheet, View } from 'react-native';
import { formatList, t } from '../../language';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Tag, Tags } from '../common/chips';
import { dotted, outcomeOf, when } from './caseWords';

const TONES = { dismiss: 'success', remove: 'brand', suspend: 'danger', reverse: 'muted' };

/** One line of the log, or of a member's history. */
export function DecisionRow({ decision, onOpen, onReverse }) {
  const { action, reversed, reasons, ownNote, targetName } = decision;
  const about = { outcome: outcomeOf(decision), name: targetName };
  const reversible = action !== 'reverse' && !reversed;
  return (
    <View style={styles.row}>
      <Tags>
        <Tag label={about.outcome} tone={TONES[action]} />
        {reversed && (
          <Tag label={t('decisionLog.reversed')} tone="muted" icon="arrow-undo-outline" />
        )}
      </Tags>
      {reasons.length > 0 && (
        <AppText variant="label">
          {formatList(reasons.map((reason) => t(`decisionReasons.${reason}.label`)))}
        </AppText>
      )}
      {ownNote ? <AppText variant="label">{ownNote}</AppText> : null}
      <AppText variant="caption" tone="muted">
        {dotted(decision.moderatorName, when(decision.createdAt))}
      </AppText>
      {(onOpen || reversible) && (
        <ButtonRow style={styles.buttons}>
          {onOpen && (
            <Button
              compact
              kind="ghost"
              label={t('decisionLog.seeCase')}
              spoken={t('decisionLog.seeCaseOf', about)}
              onPress={onOpen}
            />
          )}
          {reversible && (
            <Button
              compact
              kind="secondary"
              label={t('decisionLog.reverse')}
              spoken={t('decisionLog.reverseOf', about)}
              onPress={onReverse}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.xs },
  buttons: { justifyContent: 'flex-end' },
});
