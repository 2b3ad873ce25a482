import { StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { space, TOUCH, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Icon } from '../icon';
import { Tappable } from '../tappable';
import { useTextScale } from '../textScale';
import { refusalOf, statusOf } from './words';

function Remedy({ label, spoken = label, icon, tone = 'brandDark', onPress }) {
  const { colors } = useTheme();
  const scale = useTextScale();
  return (
    <Tappable aria-label={spoken} onPress={onPress} style={styles.remedy}>
      {icon && <Icon name={icon} size={14 * scale} color={colors[tone]} />}
      <AppText variant="caption" tone={tone} bold>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Under a message that has not gone: why not, and the one thing to do about it. */
export function Unsent({ entry, onRetry, onCancel, onDiscard }) {
  const { status, clientId } = entry;
  if (status === 'failed')
    return <Remedy icon="refresh" tone="danger" label={statusOf(entry)} onPress={onRetry} />;
  const refused = status === 'refused';
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone={refused ? 'danger' : 'muted'} style={styles.reason}>
        {refused ? refusalOf(entry) : statusOf(entry)}
      </AppText>
      <Remedy
        label={refused ? t('outbox.discard') : t('common.cancel')}
        spoken={refused ? t('outbox.discardSpoken') : t('outbox.cancelSpoken')}
        onPress={() => (refused ? onDiscard : onCancel)(clientId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, maxWidth: '100%' },
  reason: { flexShrink: 1, paddingTop: space.xs, textAlign: 'right' },
  remedy: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexDirection: 'row',
    gap: space.xs,
    // At the top of its target, so that it belongs to the bubble above and not the one below.
    paddingTop: space.xs,
  },
});
