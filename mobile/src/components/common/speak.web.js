// react-native-web's announceForAccessibility does nothing, so the web has a live region.
const KEPT_MS = 5000;

const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.setAttribute('role', 'log');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export function speak(text) {
  const line = document.createElement('p');
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
