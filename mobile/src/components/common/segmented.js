import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH } from '../../theme';
import { AppText } from './appText';
import { Tappable } from './tappable';

/** `maxScale` limits how far the labels grow, where the bar must keep to one line. */
export function Segmented({ label, options, value, onChange, maxScale, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText
              variant="label"
              tone={chosen ? 'onBrand' : 'brandDark'}
              bold
              center
              maxFontSizeMultiplier={maxScale}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.panel,
    backgroundColor: colors.tint,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 3,
    borderColor: colors.tint,
    borderRadius: radius.panel,
  },
  chosen: { backgroundColor: colors.brand },
}));
