import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { Tag } from '../common/chips';
import { useLargeText } from '../common/largeText';
import { Tappable } from '../common/tappable';
import { useShortcuts } from './keyboard';

/** Nobody meets a reported picture unprepared. It is whole once shown, and never kept on disk. */
export function BlurredPhoto({ url, name, small, children }) {
  const styles = useStyles();
  const large = useLargeText();
  const [shown, setShown] = useState(false);
  useShortcuts({ p: () => setShown(!shown) });
  return (
    <View style={small && !shown && !large ? styles.half : styles.whole}>
      <Tappable
        aria-label={shown ? t('caseFile.blur', { name }) : t('caseFile.show', { name })}
        onPress={() => setShown(!shown)}
        style={styles.frame}
      >
        <Image
          testID="evidence-photo"
          source={url}
          accessibilityLabel=""
          blurRadius={shown ? 0 : 40}
          contentFit={shown ? 'contain' : 'cover'}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
        {!shown && (
          <View>
            <Tag icon="eye-outline" label={small ? name : t('caseFile.tapToShow')} />
          </View>
        )}
      </Tappable>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.hairline,
  },
  whole: { width: '100%', maxWidth: 440 },
  half: { width: '48%', maxWidth: 216 },
}));
