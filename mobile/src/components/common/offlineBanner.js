import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { t } from '../../language';
import { BAR_SCALE, space, themedStyles, useTheme } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';

export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export function OfflineBanner() {
  const { colors } = useTheme();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onBrand} />
      <AppText
        variant="label"
        tone="onBrand"
        bold
        maxFontSizeMultiplier={BAR_SCALE}
        style={styles.text}
      >
        {t('states.offline')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  text: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    backgroundColor: colors.soft,
  },
}));
