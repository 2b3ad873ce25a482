import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { useAnnounce } from '../announce';
import { AppText } from '../appText';
import { Button } from '../button';
import { Notice } from '../notice';
import { describeQueued, StuckNotice } from '../stuckNotice';

function wording(unsent, { retry, discard }) {
  const refused = unsent.find(({ status }) => status === 'refused');
  if (refused) {
    const text = `${describeQueued(refused)} was not sent. ${refused.error.message}`;
    return { tone: 'danger', text, label: 'Dismiss', onPress: () => discard(refused.clientId) };
  }
  const text =
    unsent.length > 1
      ? `${unsent.length} swipes are saved.`
      : `${describeQueued(unsent[0])} is saved.`;
  return { tone: 'brand', text, label: 'Not sent, retry', onPress: retry };
}

/** Takes the result of `useSwipes`. Refusals show one at a time, ahead of what only waits. */
export function UnsentSwipes({ swipes }) {
  const waiting = swipes.unsent.length > 0;
  const shown = waiting && !swipes.stuck && wording(swipes.unsent, swipes);
  useAnnounce(shown && `${shown.text} ${shown.label}`);
  if (!shown) return waiting ? <StuckNotice {...swipes} /> : null;
  return (
    <Notice tone={shown.tone} style={styles.notice}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.text}>
          {shown.text}
        </AppText>
        <Button compact kind="ghost" label={shown.label} onPress={shown.onPress} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flex: 1, minWidth: 120 },
});
