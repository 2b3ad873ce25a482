// react-native-web writes sizes in pixels and ignores the browser's text size. These follow it, as
// a phone follows its own, and keep to `maxFontSizeMultiplier` and `allowFontScaling` as it does.
import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

// No event tells of a new text size, so a box of one rem is watched.
const ruler = document.createElement('div');
ruler.style.cssText = 'position:fixed;top:0;width:1rem;height:0';
document.body.append(ruler);

let scale = ruler.offsetWidth / USUAL_REM;
const watchers = new Set();

new ResizeObserver(([{ contentRect }]) => {
  scale = contentRect.width / USUAL_REM;
  for (const watcher of watchers) watcher();
}).observe(ruler);

function watch(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export const useTextScale = () => useSyncExternalStore(watch, () => scale);

export function scaledText({ fontSize, lineHeight }, props = {}) {
  if (props.allowFontScaling === false) return null;
  const most = props.maxFontSizeMultiplier;
  const grown = (size) =>
    most ? `min(${size / USUAL_REM}rem, ${size * most}px)` : `${size / USUAL_REM}rem`;
  return { fontSize: grown(fontSize), ...(lineHeight && { lineHeight: grown(lineHeight) }) };
}
