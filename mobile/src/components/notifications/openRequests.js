// The one listener for taps: on a banner, on the phone's notification, and on a mail's link.
import { mostPressing } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { watched } from '../../deviceSettings';
import { localNotifications } from '../../gateways/localNotifications';
import { fetchUnseen, useLikesMode, useMode } from '../../store';
import { placeOf } from './places';

const request = watched(null);

/** Takes `{kind, matchId}`, or `{}` for whatever is the most pressing. */
export const requestOpen = (payload) => request.set({ ...payload });

/** A tap carries no mode, and a mail's link nothing at all: the server knows the rest. */
async function complete(dispatch, wanted) {
  if (wanted.matchId) return wanted;
  const unseen = await dispatch(fetchUnseen());
  if (wanted.kind) return unseen?.find(({ kind }) => kind === wanted.kind) ?? wanted;
  return mostPressing(unseen ?? []) ?? wanted;
}

/** Draws nothing. While it is `paused`, as behind a lock, a tap waits. */
export default function OpenRequests({ paused = false }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [, setMode] = useMode();
  const [, setLikesMode] = useLikesMode();
  const wanted = request.useValue();

  useEffect(() => localNotifications.watchTaps(requestOpen), []);
  // Whoever signs in next did not tap.
  useEffect(() => () => request.set(null), []);

  useEffect(() => {
    if (!wanted || paused) return undefined;
    let current = true;
    complete(dispatch, wanted).then((notification) => {
      if (!current) return;
      request.set(null);
      if (notification.mode)
        (notification.kind === 'like' ? setLikesMode : setMode)(notification.mode);
      navigation.navigate(...placeOf(notification), { pop: true });
    });
    return () => void (current = false);
  }, [wanted, paused, dispatch, navigation, setMode, setLikesMode]);

  return null;
}
