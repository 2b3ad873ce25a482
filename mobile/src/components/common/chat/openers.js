import { View } from 'react-native';
import { t } from '../../../language';
import { radius, space, themedStyles, TOUCH } from '../../../theme';
import { AppText } from '../appText';
import { Tappable } from '../tappable';

/** Takes the result of `useOpeners`. `onChosen` follows a tap, once the text is in the draft. */
export function Openers({ texts, choose, onChosen, style }) {
  const styles = useStyles();
  if (!texts.length) return null;
  return (
    <View style={[styles.openers, style]}>
      <AppText variant="caption" tone="muted" center maxFontSizeMultiplier={1.4}>
        {t('openers.hint')}
      </AppText>
      {texts.map((text) => (
        <Tappable
          key={text}
          aria-label={t('openers.spoken', { text })}
          onPress={() => {
            choose(text);
            onChosen?.();
          }}
          style={styles.opener}
        >
          <AppText variant="label" tone="brandDark">
            {text}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  openers: { alignSelf: 'stretch', gap: space.sm },
  opener: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.brand,
  },
}));
