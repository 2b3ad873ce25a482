import { Linking, Platform, StyleSheet, View } from 'react-native';
import { formatDistance, t } from '../../language';
import { useLocation } from '../../store';
import { space } from '../../theme';
import { useAnnounceTitle } from '../common/announce';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { Screen } from '../common/screen';
import { StateView } from '../common/stateView';
import { showToast } from '../common/toast';

const PROMISES = {
  once: 'locate-outline',
  rounded: 'phone-portrait-outline',
  hidden: 'eye-off-outline',
  moves: 'shuffle-outline',
};

export default function LocationPromptScreen({ navigation }) {
  const { busy, problem, turnOn } = useLocation();
  // Once refused, a phone does not ask again, and only its settings can change the answer.
  const inSettings = problem?.code === 'denied' && Platform.OS !== 'web';

  useAnnounceTitle(t('location.title'));

  async function allow() {
    if (!(await turnOn())) return;
    showToast(t('location.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <ErrorText>{problem?.message}</ErrorText>
          <Button label={t('location.allow')} busy={busy} onPress={allow} />
          {inSettings && (
            <Button
              kind="secondary"
              label={t('location.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          <Button kind="ghost" label={t('location.notNow')} onPress={() => navigation.goBack()} />
        </>
      }
      padded={false}
    >
      <StateView icon="location-outline" title={t('location.title')} text={t('location.optional')}>
        <View style={styles.promises}>
          {Object.entries(PROMISES).map(([id, icon]) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`location.promises.${id}.title`)}
              text={t(`location.promises.${id}.text`, { band: formatDistance(10) })}
            />
          ))}
        </View>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promises: { alignSelf: 'stretch', gap: space.sm, padding: space.sm },
});
