import { SMALLEST_GROUP } from '@left-leaning-dating/rules';
import { View } from 'react-native';
import { formatDate, formatList, formatNumber, t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';

const HEIGHT = 44;

/** The server gives null for a group too small to show. */
const inWords = (count) =>
  count === null ? t('health.few', { number: SMALLEST_GROUP }) : formatNumber(count);

/** Over a narrow column, where "12 mil" needs a space that can break. */
const inShort = (count) =>
  count === null
    ? `<${SMALLEST_GROUP}`
    : formatNumber(count, { notation: 'compact' }).replace(/\s/g, ' ');

const lengthOf = (count) => count ?? SMALLEST_GROUP / 2;

const mostOf = (counts) => Math.max(SMALLEST_GROUP, ...counts.map(lengthOf));

const dateOf = ({ start }) => formatDate(start, 'dayMonth');

/** One figure by week, as columns on a scale that fits every figure of its `group`. */
export function WeekChart({ weeks, name, group }) {
  const styles = useStyles();
  const label = t(`health.figures.${name}`);
  const most = mostOf(weeks.flatMap((week) => group.map((figure) => week[figure])));
  const spoken = weeks.map((week) =>
    t('health.inWeek', { date: dateOf(week), number: inWords(week[name]) }),
  );
  return (
    <View style={styles.chart}>
      <View style={styles.spread}>
        <AppText variant="label" bold>
          {label}
        </AppText>
        <AppText variant="label" tone="soft">
          {t('health.thisWeek', { number: inWords(weeks.at(-1)[name]) })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={formatList(spoken)} style={styles.columns}>
        {weeks.map((week) => (
          <View key={week.start} style={styles.column}>
            <AppText variant="caption" tone="muted" center maxFontSizeMultiplier={1}>
              {inShort(week[name])}
            </AppText>
            <View
              style={[
                styles.bar,
                !week[name] && styles.faint,
                { height: 2 + (HEIGHT * lengthOf(week[name])) / most },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export function WeekAxis({ weeks }) {
  const styles = useStyles();
  return (
    <View style={styles.spread}>
      {[weeks[0], weeks.at(-1)].map((week) => (
        <AppText key={week.start} variant="caption" tone="muted">
          {dateOf(week)}
        </AppText>
      ))}
    </View>
  );
}

/** `rows` is `[{label, count}]`. */
export function BarList({ rows }) {
  const styles = useStyles();
  const most = mostOf(rows.map(({ count }) => count));
  return rows.map(({ label, count }) => (
    <View key={label} style={styles.chart}>
      <View style={styles.spread}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" bold>
          {inWords(count)}
        </AppText>
      </View>
      <View
        style={[
          styles.bar,
          !count && styles.faint,
          { height: space.sm, width: `${(100 * lengthOf(count)) / most}%` },
        ]}
      />
    </View>
  ));
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: space.xs, marginTop: space.xs },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  column: { flex: 1 },
  bar: { borderRadius: radius.control / 3, backgroundColor: colors.brand },
  faint: { backgroundColor: colors.hairline },
}));
