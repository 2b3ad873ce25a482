import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { t } from '../../../language';
import { NAME_SCALE, radius, shadow, space, themedStyles, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Tag, Tags } from '../chips';
import { Icon } from '../icon';
import { IconButton } from '../iconButton';
import { VoiceButton } from '../voiceButton';
import { CardDetails } from './cardDetails';
import { CardPhotos } from './cardPhotos';
import { placeInWords } from './cardWords';
import { Shade } from './shade';

// The photo stops short of the card's foot, and the words that fade out there invite a scroll.
const PEEK = 108;
const SHORT_PEEK = 56;
const SHORT_CARD = 440;
const LONG_NAME = 18;

function Caption({ card, nameProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Shade style={styles.caption}>
      <AppText
        variant={card.displayName.length > LONG_NAME ? 'heading' : 'title'}
        tone="onPhoto"
        aria-level={2}
        maxFontSizeMultiplier={NAME_SCALE}
        {...nameProps}
      >
        {t('card.nameAndAge', { name: card.displayName, age: card.age })}
      </AppText>
      <View style={styles.facts}>
        {card.pronouns ? (
          <AppText variant="label" tone="onPhoto">
            {card.pronouns}
          </AppText>
        ) : null}
        <View style={styles.place}>
          <Icon name="location" size={16} color={colors.onPhoto} />
          <AppText variant="label" tone="onPhoto" style={styles.placeText}>
            {placeInWords(card)}
          </AppText>
        </View>
      </View>
      {card.intentions.length > 0 && (
        <Tags>
          {card.intentions.map((id) => (
            <Tag key={id} label={t(`profile.intentions.${id}`)} style={styles.intention} />
          ))}
        </Tags>
      )}
    </Shade>
  );
}

/** A profile as others see it, filling its parent. `card` comes from `useDrawableCard`. */
export function Card({ card, own, onFlag, nameProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const name = card.displayName;
  const coverHeight = height - (height < SHORT_CARD ? SHORT_PEEK : PEEK);
  return (
    <View
      testID="card"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={styles.clip}>
        <ScrollView tabIndex={0} bounces={false} style={styles.scroller}>
          <View style={[styles.cover, { minHeight: Math.max(coverHeight, 0) }]}>
            <CardPhotos photos={card.photos} name={name} />
            <View style={styles.tools}>
              {card.voiceUrl && (
                <VoiceButton
                  url={card.voiceUrl}
                  seconds={card.voiceSeconds}
                  name={own ? undefined : name}
                  style={styles.tool}
                />
              )}
              {onFlag && (
                <IconButton
                  icon="flag-outline"
                  size={20}
                  color={colors.onPhoto}
                  label={t('card.flag', { name })}
                  onPress={onFlag}
                  style={styles.flag}
                />
              )}
            </View>
            <Caption card={card} nameProps={nameProps} />
          </View>
          <CardDetails card={card} />
        </ScrollView>
        <LinearGradient colors={[colors.clearCard, colors.card]} style={styles.fade} />
      </View>
    </View>
  );
}

export const cardFrame = (colors) => ({
  flex: 1,
  borderRadius: radius.dialog,
  backgroundColor: colors.card,
  ...shadow.card,
});

const useStyles = themedStyles((colors) => ({
  frame: cardFrame(colors),
  clip: { flex: 1, overflow: 'hidden', borderRadius: radius.dialog },
  // A browser would otherwise take a sideways touch for its own, and cancel the swipe.
  scroller: Platform.select({ web: { touchAction: 'pan-y' } }),
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: space.xxl,
    pointerEvents: 'none',
  },
  cover: { justifyContent: 'space-between' },
  tools: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    paddingTop: space.xxl,
    pointerEvents: 'box-none',
  },
  tool: { flexShrink: 1, borderRadius: radius.round, backgroundColor: colors.card },
  flag: { marginLeft: 'auto', backgroundColor: colors.scrim },
  caption: { gap: space.xs, padding: space.lg, paddingTop: 56 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginBottom: space.xs },
  place: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  placeText: { flexShrink: 1 },
  intention: { backgroundColor: colors.card },
}));
