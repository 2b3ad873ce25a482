// Hands a text or a number to another app. Each resolves to `{error}` where that fails.
import { Linking, Share } from 'react-native';
import { localError } from '../language';

export const shareText = (message) =>
  Share.share({ message }).then(
    () => ({}),
    // A browser rejects when its sheet is closed, where a phone resolves.
    ({ name }) =>
      name === 'AbortError' ? {} : { error: localError('share', 'meeting.cannotShare') },
  );

export const dial = (number) =>
  Linking.openURL(`tel:${number}`).then(
    () => ({}),
    () => ({ error: localError('dial', 'meeting.cannotCall') }),
  );
