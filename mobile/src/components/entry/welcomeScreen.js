import { APP_NAME } from '@left-leaning-dating/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../store';
import { space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { LanguageChoice } from '../common/languageChoice';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { WelcomeArt } from './welcomeArt';

const PROMISES = [
  { icon: 'albums-outline', title: 'A few profiles a day, at your pace' },
  { icon: 'chatbubbles-outline', title: 'Chat only when you both say yes' },
  { icon: 'shield-checkmark-outline', title: 'No ads and no phone number' },
];

const SESSION_ENDED = 'Your session has ended. Sign in again to carry on.';
const UNSENT_KEPT = 'Your session has ended. Sign in again to get back what you had not sent.';

export default function WelcomeScreen({ navigation }) {
  const { expired, hasUnsent } = useSession();
  const ended = hasUnsent ? UNSENT_KEPT : SESSION_ENDED;
  const { height } = useWindowDimensions();
  useAnnounce(expired ? ended : null);
  return (
    <Screen
      back={false}
      actions={<LanguageChoice button />}
      footer={
        <>
          {expired && <Notice icon="time-outline">{ended}</Notice>}
          <Button label="Sign up" onPress={() => navigation.navigate('SignIn', { isNew: true })} />
          <Button label="Sign in" kind="secondary" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <View style={styles.centre}>
        <WelcomeArt height={Math.max(120, Math.min(260, (height - 320) / 2))} />
        <View style={styles.words}>
          <AppText variant="title" center>
            {APP_NAME}
          </AppText>
          <AppText tone="soft" center>
            Dating and friendship on the left.{'\n'}For adults only.
          </AppText>
        </View>
        <View style={styles.promises}>
          {PROMISES.map((promise) => (
            <ListRow key={promise.icon} {...promise} style={styles.promise} />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.md },
  words: { gap: space.sm },
  promises: { alignSelf: 'center', width: '100%', maxWidth: 300 },
  promise: { minHeight: 36 },
});
