import { APP_NAME } from '@left-leaning-dating/rules';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { awaitedCode, useSession } from '../../store';
import { space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { LanguageChoice } from '../common/languageChoice';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { WelcomeArt } from './welcomeArt';

const PROMISES = {
  pace: 'albums-outline',
  mutual: 'chatbubbles-outline',
  noAds: 'shield-checkmark-outline',
};

export default function WelcomeScreen({ navigation }) {
  const { expired, hasUnsent, trouble } = useSession();
  // Only someone with an account gets a notice, so Sign in then leads.
  const ended = expired && t(hasUnsent ? 'welcome.unsentKept' : 'welcome.sessionEnded');
  const notice = trouble ? t(`storage.${trouble}`) : ended;
  const { height } = useWindowDimensions();
  useAnnounce(notice);

  // The system may have closed the app while its owner was fetching a code.
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(awaitedCode()).then(
      (awaited) => awaited && navigation.isFocused() && navigation.navigate('SignIn', { awaited }),
    );
  }, [dispatch, navigation]);

  return (
    <Screen
      back={false}
      actions={<LanguageChoice button />}
      footer={
        <>
          {notice && (
            <Notice icon={trouble ? 'alert-circle-outline' : 'time-outline'}>{notice}</Notice>
          )}
          <Button
            label={t('welcome.signUp')}
            kind={notice ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('SignIn', { isNew: true })}
          />
          <Button
            label={t('welcome.signIn')}
            kind={notice ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('SignIn')}
          />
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
            {t('welcome.about')}
          </AppText>
        </View>
        <View style={styles.promises}>
          {Object.entries(PROMISES).map(([promise, icon]) => (
            <ListRow
              key={promise}
              icon={icon}
              title={t(`welcome.promises.${promise}`)}
              style={styles.promise}
            />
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
