import { useEffect } from 'react';
import { speak } from './speak';

/** Has the screen reader say something, without moving its focus. */
export const announce = (text) => speak(text);

/** Announces `text` whenever it changes to something that is not empty. */
export function useAnnounce(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
