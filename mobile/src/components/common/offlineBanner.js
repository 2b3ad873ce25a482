import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { space, themedStyles, useTheme } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';

export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export const OFFLINE_TEXT = "You're offline";

export function OfflineBanner() {
  const { colors } = useTheme();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onBrand} />
      <AppText variant="label" tone="onBrand" bold>
        {OFFLINE_TEXT}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    backgroundColor: colors.soft,
  },
}));
