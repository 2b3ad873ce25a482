import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH, useTheme } from '../../theme';
import { AppText } from './appText';
import { Labelled } from './field';
import { Icon } from './icon';
import { Tappable } from './tappable';

/** Choose many (`value` is an array) or, with `single`, one. */
export function Chips({ options, value, onChange, single, ...labelling }) {
  const styles = useStyles();
  const isChosen = (option) => (single ? value === option : value.includes(option));
  const choose = (option) => {
    if (single) return onChange(option);
    return onChange(isChosen(option) ? value.filter((id) => id !== option) : [...value, option]);
  };
  return (
    <Labelled {...labelling}>
      <View role={single ? 'radiogroup' : 'group'} aria-label={labelling.label} style={styles.wrap}>
        {options.map((option) => {
          const chosen = isChosen(option.value);
          return (
            <Tappable
              key={option.value}
              role={single ? 'radio' : 'checkbox'}
              aria-checked={chosen}
              aria-label={option.label}
              onPress={() => choose(option.value)}
              style={[styles.chip, chosen && styles.chosen]}
            >
              <AppText variant="label" tone={chosen ? 'onBrand' : 'text'} style={styles.text}>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const TAG_COLORS = {
  brand: { ink: 'brandDark', ground: 'tint' },
  muted: { ink: 'soft', ground: 'hairline' },
  danger: { ink: 'dangerDark', ground: 'dangerTint' },
  success: { ink: 'success', ground: 'successTint' },
};

export function Tag({ label, icon, tone = 'brand', style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { ink, ground } = TAG_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon name={icon} size={14} color={colors[ink]} />}
      <AppText variant="caption" tone={ink} bold style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

export const Tags = ({ children }) => {
  const styles = useStyles();
  return <View style={styles.wrap}>{children}</View>;
};

const useStyles = themedStyles((colors) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH / 2,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 1,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
}));
