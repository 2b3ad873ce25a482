import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { CoverPhoto } from '../common/coverPhoto';
import { Icon } from '../common/icon';
import { Tappable } from '../common/tappable';
import { PHOTO_STATES, photoState } from './photoState';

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
        maxFontSizeMultiplier={2}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </>
  );
}

export function PhotoTile({ photo, number, main, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, spoken, tone } = PHOTO_STATES[photoState(photo)];
  return (
    <Tappable
      aria-label={`Photo ${number}, ${spoken}${main ? ', main photo' : ''}`}
      accessibilityHint="Move or delete it"
      onPress={onPress}
      style={[styles.tile, styles.filled]}
    >
      <Face uri={photo.thumbUrl} icon="eye-off-outline" caption={label} tone={tone}>
        {main && (
          <AppText
            variant="caption"
            tone="onBrand"
            bold
            maxFontSizeMultiplier={1.5}
            style={styles.main}
          >
            Main
          </AppText>
        )}
        <View style={styles.more}>
          <Icon name="ellipsis-horizontal" size={14} color={colors.text} />
        </View>
      </Face>
    </Tappable>
  );
}

export function UploadTile({ upload: { file, progress, error }, number }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const meaning = error
    ? { role: 'img', 'aria-label': `Photo ${number}, not sent` }
    : {
        role: 'progressbar',
        'aria-label': `Photo ${number}, uploading`,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      };
  return (
    <View accessible {...meaning} style={[styles.tile, styles.filled]}>
      <Face
        uri={file?.uri}
        icon="image-outline"
        caption={error ? 'Not sent' : `Sending ${percent}%`}
        tone={error ? 'danger' : 'brand'}
      >
        <View style={[styles.veil, { height: `${error ? 100 : 100 - percent}%` }]} />
      </Face>
    </View>
  );
}

/** Only the first empty slot is announced, but a tap on any of them adds a photo. */
export function EmptyTile({ first, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Tappable
      {...(first ? { 'aria-label': 'Add a photo' } : { 'aria-hidden': true, tabIndex: -1 })}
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
