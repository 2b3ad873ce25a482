import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useDispatch } from 'react-redux';
import { haptics } from '../../gateways/haptics';
import { t } from '../../language';
import {
  hideBanner,
  markRead,
  useAccount,
  useMatchList,
  useOpeners,
  useUnseenMatch,
} from '../../store';
import { radius, shadow, space, themedStyles } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Openers } from '../common/chat/openers';
import { Notice } from '../common/notice';
import { Overlay, useIsOverlaid } from '../common/overlay';
import { useIsStacked } from '../common/rootNavigation';
import { MatchPhotos } from './matchPhotos';

// It may follow a sheet at once, and iOS will not present a Modal while another is being dismissed.
function Layer({ onClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Overlay label={t('matchMoment.title')} onClose={onClose}>
      {children}
    </Overlay>
  );
}

function Moment({ match }) {
  const { id: matchId, mode, person } = match;
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const myPhoto = useAccount().data?.photos.find(({ status }) => status === 'approved');
  const openers = useOpeners(match);
  const name = person.displayName;

  useAnnounce(t(`matchMoment.spoken.${mode}`, { name }));
  useEffect(() => {
    haptics.cheer();
    // The push for this match has nothing left to tell.
    return () => void dispatch(hideBanner());
  }, [dispatch]);

  const later = () => void dispatch(markRead(matchId));
  // The conversation marks the match as seen. Doing that first would show the next moment on the way.
  const open = () => navigation.navigate('Conversation', { matchId });

  return (
    <Layer onClose={later}>
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={styles.centre}>
          <View accessibilityViewIsModal onAccessibilityEscape={later} style={styles.dialog}>
            <MatchPhotos
              mine={myPhoto?.thumbUrl}
              theirs={person.photoUrl}
              icon={mode === 'dating' ? 'heart' : 'people'}
            />
            <AppText variant="title" center>
              {t('matchMoment.title')}
            </AppText>
            <AppText tone="soft" center>
              {t(`matchMoment.news.${mode}`, { name })}
            </AppText>
            <Notice style={styles.notice}>{t('chats.consentNotice')}</Notice>
            <Button label={t('matchMoment.open')} onPress={open} />
            <Button kind="ghost" label={t('matchMoment.later')} onPress={later} />
            <Openers {...openers} onChosen={open} style={styles.openers} />
          </View>
        </ScrollView>
      </View>
    </Layer>
  );
}

/**
 * Shows each new match once, to both people. It waits for the tabs, with no sheet open: everywhere else
 * the member may be typing or in the middle of something, and the banner tells them.
 */
export default function MatchMoment({ paused = false }) {
  const [shownId, setShownId] = useState(null);
  // A newer match must not take the place of the one that is being read.
  const shown = useMatchList().items.find(({ id }) => id === shownId);
  const next = useUnseenMatch();
  const match = shown && !shown.seen && shown.state !== 'closed' ? shown : next;
  const away = useIsStacked() || paused;
  const overlaid = useIsOverlaid();
  // Once it is up, the overlay is its own.
  const dueId = match && !away && (!overlaid || shownId === match.id) ? match.id : null;
  if (dueId !== shownId) setShownId(dueId);
  return dueId && <Moment key={dueId} match={match} />;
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
  openers: { marginBottom: space.sm },
  notice: { marginVertical: space.md },
}));
