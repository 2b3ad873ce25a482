import { useEffect } from 'react';
import { Platform } from 'react-native';
import { speak } from './speak';

/** Has the screen reader say something, without moving its focus. */
export const announce = (text) => speak(text);

/** Announces `text` whenever it changes to something that is not empty. */
export function useAnnounce(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** For a screen's title: a phone tells of a new screen by itself, and a browser does not. */
export const useAnnounceInBrowser = (text) => useAnnounce(Platform.OS === 'web' && text);
