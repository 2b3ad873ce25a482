import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { useAnnounce } from '../announce';
import { AppText } from '../appText';
import { Button } from '../button';
import { Notice } from '../notice';

const describe = ({ action, person }) =>
  `Your ${action === 'like' ? 'like for' : 'pass on'} ${person.displayName}`;

function wording(unsent, { retry, discard }) {
  const refused = unsent.find(({ status }) => status === 'refused');
  if (refused) {
    const text = `${describe(refused)} was not sent. ${refused.error.message}`;
    return { tone: 'danger', text, label: 'Dismiss', onPress: () => discard(refused.clientId) };
  }
  const text =
    unsent.length > 1 ? `${unsent.length} swipes are saved.` : `${describe(unsent[0])} is saved.`;
  return { tone: 'brand', text, label: 'Not sent, retry', onPress: retry };
}

/** Takes the result of `useSwipes`. Refusals show one at a time, ahead of what only waits. */
export function UnsentSwipes({ swipes }) {
  const shown = swipes.unsent.length > 0 && wording(swipes.unsent, swipes);
  useAnnounce(shown && `${shown.text} ${shown.label}`);
  if (!shown) return null;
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
