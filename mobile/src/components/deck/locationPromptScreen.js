import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useLocation } from '../../store';
import { space } from '../../theme';
import { useAnnounceTitle } from '../common/announce';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { Screen } from '../common/screen';
import { StateView } from '../common/stateView';
import { showToast } from '../common/toast';

const TITLE = 'Meet people nearby?';

const PROMISES = [
  { icon: 'locate-outline', title: 'Read once', text: 'Only now. We never follow you.' },
  {
    icon: 'phone-portrait-outline',
    title: 'Rounded on your phone',
    text: 'To about 1 km, before it is sent.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Never shown',
    text: 'Others see only a range, like "under 10 km".',
  },
];

export default function LocationPromptScreen({ navigation }) {
  const { busy, problem, turnOn } = useLocation();
  // Once refused, a phone does not ask again, and only its settings can change the answer.
  const inSettings = problem?.code === 'denied' && Platform.OS !== 'web';

  useAnnounceTitle(TITLE);

  async function allow() {
    if (!(await turnOn())) return;
    showToast('Location saved.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <ErrorText>{problem?.message}</ErrorText>
          <Button label="Allow location" busy={busy} onPress={allow} />
          {inSettings && (
            <Button kind="secondary" label="Open settings" onPress={() => Linking.openSettings()} />
          )}
          <Button kind="ghost" label="Not now" onPress={() => navigation.goBack()} />
        </>
      }
      padded={false}
    >
      <StateView
        icon="location-outline"
        title={TITLE}
        text="Location is optional, and used only for distance. You can turn it off in Settings."
      >
        <View style={styles.promises}>
          {PROMISES.map((promise) => (
            <ListRow key={promise.title} {...promise} />
          ))}
        </View>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promises: { alignSelf: 'stretch', gap: space.sm, padding: space.sm },
});
