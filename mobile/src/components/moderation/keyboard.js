import { createContext, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { CheckRow } from '../common/checkRow';
import { useKeys } from '../common/useKeys';

export const HAS_SHORTCUTS = Platform.OS === 'web';

/** Whether single keys act. They can be turned off, since speech input types them by accident. */
export const ShortcutsContext = createContext(false);

export const useShortcuts = (actions) => useKeys(useContext(ShortcutsContext) && actions);

export const ShortcutLegend = ({ on, onChange }) => (
  <View style={styles.legend}>
    <CheckRow label={t('queue.keys.use')} value={on} onChange={onChange} />
    {on && (
      <AppText variant="caption" tone="soft">
        {t('queue.keys.legend')}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  legend: { gap: space.xs },
});
