import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';
import { Tappable } from './tappable';

/** With `onPress` the whole row is one control, and ends in a chevron unless `right` is given. */
export function ListRow({ title, text, icon, left, right, danger, spoken, style, ...control }) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={danger ? colors.danger : colors.brand} /> : left}
      <View style={styles.words}>
        <AppText tone={danger ? 'danger' : 'text'}>{title}</AppText>
        {text ? (
          <AppText variant="label" tone="muted">
            {text}
          </AppText>
        ) : null}
      </View>
      {right === undefined && control.onPress ? (
        <Icon name="chevron-forward" size={18} color={colors.border} />
      ) : (
        right
      )}
    </>
  );
  if (!control.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Tappable
      aria-label={spoken ?? [title, text].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...control}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
