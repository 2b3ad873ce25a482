import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { lockState } from './behindLock';
import { speak } from './speak';

/** Has the screen reader say something, without moving its focus. Never behind the lock. */
export const announce = (text) => lockState.get() === 'open' && speak(text);

/** Announces `text` whenever it changes to something that is not empty. */
export function useAnnounce(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** Likewise, but only while its screen is in view, and again each time that it returns. */
export const useAnnounceInView = (text) => useAnnounce(useIsFocused() && text);

/** A phone tells of a new screen by itself, and a browser does not. */
export const useAnnounceTitle = (title) => useAnnounceInView(Platform.OS === 'web' && title);
