import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';
import { useLargeText } from './largeText';
import { Tappable } from './tappable';

/** With `onPress` the whole row is one control, and ends in a chevron unless `right` is given. */
export function ListRow({ title, text, icon, left, right, danger, spoken, style, ...control }) {
  const { colors } = useTheme();
  // Large words take the room of the icon, and push a wide button to the next line.
  const large = useLargeText();
  const frame = [styles.row, large && styles.large, style];
  const content = (
    <>
      {icon && !large ? <Icon name={icon} color={danger ? colors.danger : colors.brand} /> : left}
      <View style={[styles.words, large && styles.largeWords]}>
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
  if (!control.onPress) return <View style={frame}>{content}</View>;
  return (
    <Tappable
      aria-label={spoken ?? [title, text].filter(Boolean).join(', ')}
      style={frame}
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
  // Rows of several lines need space between them, and what wraps stays close to its own.
  large: { flexWrap: 'wrap', rowGap: space.xs, paddingVertical: space.md },
  words: { flex: 1 },
  largeWords: { minWidth: 190 },
});
