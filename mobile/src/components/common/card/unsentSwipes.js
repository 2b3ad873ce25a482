import { StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { space } from '../../../theme';
import { useAnnounce } from '../announce';
import { AppText } from '../appText';
import { Button } from '../button';
import { Notice } from '../notice';
import { StuckNotice } from '../stuckNotice';

/** A notice with one thing to do about it, for the top of a screen that does not scroll. */
export function ActionNotice({ tone, text, label, onPress }) {
  useAnnounce(text);
  return (
    <Notice tone={tone} style={styles.notice}>
      <View style={styles.row}>
        <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </AppText>
        <Button compact kind="ghost" label={label} maxScale={1.4} onPress={onPress} />
      </View>
    </Notice>
  );
}

/** Takes the result of `useSwipes`. Refusals show one at a time, ahead of what may still go. */
export function UnsentSwipes({ swipes }) {
  const { unsent, stuck, retry, cancel, discard } = swipes;
  if (!unsent.length) return null;
  if (stuck) return <StuckNotice {...swipes} />;

  const [refused, failed, waiting] = ['refused', 'failed', 'waiting'].map((status) =>
    unsent.filter((item) => item.status === status),
  );
  const about = ({ action, person, status, error }, count) =>
    t(`swipes.unsent.${status}.${action}`, {
      name: person.displayName,
      reason: error?.message,
      count,
    });

  if (refused.length) {
    return (
      <ActionNotice
        tone="danger"
        text={about(refused[0])}
        label={t('swipes.unsent.dismiss')}
        onPress={() => discard(refused[0].clientId)}
      />
    );
  }
  return (
    <>
      {failed.length > 0 && (
        <ActionNotice text={about(failed[0])} label={t('outbox.status.failed')} onPress={retry} />
      )}
      {waiting.length > 0 && (
        <ActionNotice
          text={about(waiting.at(-1), waiting.length)}
          label={t('common.cancel')}
          onPress={() => cancel(waiting.at(-1).clientId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingRight: 0,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flex: 1, minWidth: 150 },
});
