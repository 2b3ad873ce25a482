import { CONSENT_NOTICE } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useDispatch } from 'react-redux';
import { haptics } from '../../gateways/haptics';
import { hideBanner, markRead, useAccount, useUnseenMatch } from '../../store';
import { radius, shadow, space, themedStyles } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Overlay } from '../common/overlay';
import { MatchPhotos } from './matchPhotos';

const TITLE = "Let's go";

// A match can arrive at any time, and iOS will not present a Modal while another is up.
function Layer({ onClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Overlay label={TITLE} onClose={onClose}>
      {children}
    </Overlay>
  );
}

function Moment({ match: { id: matchId, mode, person } }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const myPhoto = useAccount().data?.photos.find(({ status }) => status === 'approved');
  const dating = mode === 'dating';
  const news = `You and ${person.displayName} ${dating ? 'like each other' : 'want to be friends'}.`;

  useAnnounce(`${TITLE}. ${news}`);
  useEffect(() => {
    Keyboard.dismiss();
    haptics.cheer();
  }, []);

  const later = () => {
    dispatch(markRead(matchId));
    // The push for this match has nothing left to tell.
    dispatch(hideBanner());
  };
  const open = () => {
    later();
    navigation.navigate('Conversation', { matchId });
  };

  return (
    <Layer onClose={later}>
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.centre}>
          <View accessibilityViewIsModal onAccessibilityEscape={later} style={styles.dialog}>
            <MatchPhotos
              mine={myPhoto?.thumbUrl}
              theirs={person.photoUrl}
              icon={dating ? 'heart' : 'people'}
            />
            <AppText variant="title" center>
              {TITLE}
            </AppText>
            <AppText tone="soft" center>
              {news}
            </AppText>
            <Notice style={styles.notice}>{CONSENT_NOTICE}</Notice>
            <Button label="Open conversation" onPress={open} />
            <Button kind="ghost" label="Later" onPress={later} />
          </View>
        </ScrollView>
      </View>
    </Layer>
  );
}

/** Shows each new match once, to both people, wherever they are in the app. */
export default function MatchMoment() {
  const match = useUnseenMatch();
  return match ? <Moment key={match.id} match={match} /> : null;
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    ...shadow.dialog,
  },
  notice: { marginVertical: space.md },
}));
