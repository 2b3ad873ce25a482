import { useRef, useState } from 'react';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CropZoom, useImageResolution } from 'react-native-zoom-toolkit';
import { t } from '../../language';
import { COLUMN_WIDTH, radius, space, themedStyles, useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { useLargeText } from '../common/largeText';
import { CARD_SHAPE } from './photoState';

const MOST_ZOOM = 4;

// What a drag or a pinch does, for those who can do neither. `x` and `y` move the frame over the picture.
const NUDGES = [
  { name: 'left', icon: 'arrow-back', x: -1 },
  { name: 'right', icon: 'arrow-forward', x: 1 },
  { name: 'up', icon: 'arrow-up', y: -1 },
  { name: 'down', icon: 'arrow-down', y: 1 },
  { name: 'out', icon: 'remove', zoom: 0.8 },
  { name: 'in', icon: 'add', zoom: 1.25 },
];

/** `onDone` gets the part that the member chose, in shares of the picture, or null to leave it as it is. */
export function PhotoCropper({ uri, onDone }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const zoom = useRef(null);
  const [busy, setBusy] = useState(false);
  const { resolution, error } = useImageResolution({ uri });
  const height = Math.min(
    useLargeText() ? window.height * 0.36 : Math.max(window.height * 0.46, window.height - 400),
    (Math.min(window.width, COLUMN_WIDTH) - 2 * space.xxl) / CARD_SHAPE,
  );
  const frame = { width: height * CARD_SHAPE, height };

  function nudge({ x = 0, y = 0, zoom: by = 1 }) {
    const now = zoom.current.getState();
    const step = frame.width / 5;
    const translateX = now.translateX * by - x * step;
    const translateY = now.translateY * by - y * step;
    zoom.current.setTransformState(
      { ...now, translateX, translateY, scale: now.scale * by },
      false,
    );
  }

  function finish() {
    const { crop } = zoom.current.crop();
    setBusy(true);
    return onDone({
      left: Math.max(0, crop.originX / resolution.width),
      top: Math.max(0, crop.originY / resolution.height),
      across: crop.width / resolution.width,
      down: crop.height / resolution.height,
    });
  }

  const Frame = () => <View style={[styles.frame, frame]} />;
  return (
    <GestureHandlerRootView
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={() => onDone(null)}
        style={styles.column}
      >
        <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t('photos.crop.title')}
        </AppText>
        <View testID="cropper" style={[styles.stage, { height: height + 2 * space.lg }]}>
          {resolution ? (
            <CropZoom
              ref={zoom}
              cropSize={frame}
              resolution={resolution}
              maxScale={MOST_ZOOM}
              panMode="clamp"
              scaleMode="clamp"
              OverlayComponent={Frame}
            >
              <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
            </CropZoom>
          ) : (
            !error && <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
          )}
        </View>
        <ScrollView contentContainerStyle={styles.controls}>
          <View style={styles.nudges}>
            {NUDGES.map((it) => (
              <IconButton
                key={it.name}
                repeats
                icon={it.icon}
                label={t(`photos.crop.nudge.${it.name}`)}
                disabled={!resolution}
                onPress={() => nudge(it)}
              />
            ))}
          </View>
          <AppText variant="label" tone="muted" center>
            {t('photos.crop.hint')}
          </AppText>
          <ErrorText>{error && t('photos.crop.failed')}</ErrorText>
          <View style={styles.foot}>
            <Button
              label={t('photos.crop.use')}
              disabled={!resolution}
              busy={busy}
              onPress={finish}
            />
            <Button
              compact
              kind="ghost"
              label={t('photos.crop.leave')}
              onPress={() => onDone(null)}
            />
          </View>
        </ScrollView>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  title: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  stage: { justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.tint },
  frame: {
    borderWidth: 2,
    borderColor: colors.onPhoto,
    borderRadius: radius.card,
    boxShadow: `0 0 0 ${COLUMN_WIDTH}px ${colors.scrim}`,
  },
  controls: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  nudges: { flexDirection: 'row', justifyContent: 'space-around' },
  foot: { marginTop: 'auto', gap: space.xs, paddingTop: space.xs },
}));
