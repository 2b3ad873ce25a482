import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Tag, Tags } from '../common/chips';
import { when, outcomeOf } from './caseWords';

const TONES = { dismiss: 'success', remove: 'brand', suspend: 'danger', reverse: 'muted' };

/** One line of the log, or of a member's history. */
export function DecisionRow({ decision }) {
  return (
    <View style={styles.row}>
      <Tags>
        <Tag label={outcomeOf(decision)} tone={TONES[decision.action]} />
        {decision.reversed && <Tag label="Reversed" tone="muted" icon="arrow-undo-outline" />}
      </Tags>
      {decision.note ? <AppText variant="label">{decision.note}</AppText> : null}
      <AppText variant="caption" tone="muted">
        {decision.moderatorName} · {when(decision.createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.xs },
});
