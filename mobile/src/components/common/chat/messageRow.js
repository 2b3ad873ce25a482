import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../language';
import { space } from '../../../theme';
import { AppText } from '../appText';
import { Bubble } from './bubble';
import { dayName, daysBetween } from './times';
import { senderOf } from './words';

/**
 * The entries from `start` up to `end`, each with what stands between it and the one above. A day is
 * named once, though an unsent message may be older than those before it.
 */
export function rowsOf({ entries, hasOlder, completeTo }, start, end) {
  let latest = entries[start - 1]?.sentAt;
  let seq = entries[start - 1]?.seq ?? completeTo;
  return entries.slice(start, end).map((entry, index) => {
    const before = entries[start + index - 1];
    const newDay = latest ? daysBetween(latest, entry.sentAt) > 0 : !hasOlder;
    const afterGap = entry.seq > completeTo && entry.seq > seq + 1;
    const sameSender = entry.own ? before?.own : before?.senderId === entry.senderId;
    if (!latest || newDay) latest = entry.sentAt;
    seq = entry.seq ?? seq;
    return { entry, newDay, afterGap, continues: Boolean(sameSender) && !newDay && !afterGap };
  });
}

export const Divider = ({ bold, children }) => (
  <AppText variant="caption" tone="muted" bold={bold} center style={styles.divider}>
    {children}
  </AppText>
);

export const MessageRow = memo(function MessageRow({
  newDay,
  afterGap,
  today,
  otherName,
  ...bubble
}) {
  return (
    <View collapsable={false}>
      {afterGap && <Divider>{t('chats.history.gap')}</Divider>}
      {newDay && <Divider bold>{dayName(bubble.entry.sentAt, today)}</Divider>}
      <Bubble sender={senderOf(bubble.entry, otherName)} {...bubble} />
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { marginTop: space.lg },
});
