// What lies over the whole app: the lock, and the cover that iOS's app switcher shows.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useDispatch } from 'react-redux';
import { hideFromSwitcher } from '../../gateways/discretion';
import { t } from '../../language';
import { setLocked } from '../../store';
import { themedStyles } from '../../theme';
import { lockState } from '../common/behindLock';
import { StateView } from '../common/stateView';
import { coverRefused, lockWanted, startLock, unlock } from './lock';

/** Runs the lock and the cover once there are words for them. No screen may be drawn until true. */
export function useShield(worded) {
  const dispatch = useDispatch();
  const [started, setStarted] = useState(false);
  const covered = !coverRefused.useValue();

  useEffect(() => {
    if (!worded) return undefined;
    let stops = [lockState.subscribe(() => dispatch(setLocked(lockState.get() !== 'open')))];
    Promise.all([lockWanted.load(), coverRefused.load()]).then(() => {
      stops?.push(startLock());
      setStarted(true);
    });
    return () => {
      stops.forEach((stop) => stop());
      stops = null;
    };
  }, [dispatch, worded]);

  useEffect(() => {
    if (!covered) return undefined;
    const hide = (hidden) => void hideFromSwitcher(hidden).catch(() => {});
    hide(true);
    // Undone with the window: otherwise the library would take Android's next one for protected.
    return () => hide(false);
  }, [covered]);

  return started;
}

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAside = () => ['inactive', 'background'].includes(AppState.currentState);

export function Shield() {
  const styles = useStyles();
  const state = lockState.useValue();
  const aside = useSyncExternalStore(onAppState, isAside);
  const covered = !coverRefused.useValue() && aside;

  // It names neither the app nor the member.
  const page = (
    <View testID="shield" accessibilityViewIsModal style={styles.page}>
      {state === 'locked' && (
        <StateView
          icon="lock-closed-outline"
          title={t('lock.locked')}
          level={1}
          action={{ label: t('lock.unlock'), onPress: unlock }}
        />
      )}
    </View>
  );

  // iOS presents no Modal over an open one, and this also lies over the system's pickers.
  if (Platform.OS === 'ios')
    return (state !== 'open' || covered) && <FullWindowOverlay>{page}</FullWindowOverlay>;
  return (
    state === 'locked' && (
      <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
        {page}
      </Modal>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
