import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './appText';
import { Icon } from './icon';

export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export const OFFLINE_TEXT = "You're offline";

export function OfflineBanner() {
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

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    backgroundColor: colors.soft,
  },
});
