import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { CoverPhoto } from '../common/coverPhoto';
import { Icon } from '../common/icon';
import { Tappable } from '../common/tappable';
import { tileState } from './photoState';

// A word must stay whole on a tile, of which a small phone shows two across.
const TILE_SCALE = 1.5;

const INKS = { brand: 'brandDark', success: 'success', danger: 'dangerDark' };

function Face({ uri, icon, caption, tone = 'brand', children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      <View style={styles.picture}>
        {uri ? <CoverPhoto uri={uri} /> : <Icon name={icon} size={28} color={colors[tone]} />}
        {children}
      </View>
      <AppText
        variant="caption"
        tone={INKS[tone]}
        bold
        center
        maxFontSizeMultiplier={TILE_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </>
  );
}

const TONES = { approved: 'success', rejected: 'danger', notSent: 'danger' };

export function PhotoTile({ tile, number, main, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const state = tileState(tile);
  const percent = Math.round(tile.progress * 100);
  const spoken = t(`photos.spoken.${state}`, { number });
  return (
    <Tappable
      aria-label={main ? t('photos.asMain', { photo: spoken }) : spoken}
      accessibilityHint={t('photos.tileHint')}
      disabled={state === 'sending'}
      onPress={onPress}
      style={[styles.tile, styles.filled]}
    >
      <Face
        uri={tile.photo?.thumbUrl ?? tile.file?.uri}
        icon={tile.photo ? 'eye-off-outline' : 'image-outline'}
        caption={t(`photos.states.${state}`, { percent })}
        tone={TONES[state]}
      >
        {state === 'sending' && <View style={[styles.veil, { height: `${100 - percent}%` }]} />}
        {main && (
          <AppText
            variant="caption"
            tone="onBrand"
            bold
            maxFontSizeMultiplier={TILE_SCALE}
            style={styles.main}
          >
            {t('photos.main')}
          </AppText>
        )}
        <View style={styles.more}>
          <Icon name="ellipsis-horizontal" size={14} color={colors.text} />
        </View>
      </Face>
    </Tappable>
  );
}

/** Only the first empty slot is announced, but a tap on any of them adds a photo. */
export function EmptyTile({ first, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      {...(first ? { 'aria-label': t('photos.add') } : { 'aria-hidden': true, tabIndex: -1 })}
      onPress={onPress}
      style={[styles.tile, styles.empty, first && styles.firstEmpty]}
    >
      <Icon
        name={first ? 'add-circle' : 'add'}
        size={first ? 36 : 24}
        color={first ? colors.brand : colors.border}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.panel },
  filled: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  caption: { paddingVertical: space.xs },
  main: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.brand,
  },
  more: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  veil: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.scrim },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  firstEmpty: { borderColor: colors.brand, backgroundColor: colors.tint },
}));
