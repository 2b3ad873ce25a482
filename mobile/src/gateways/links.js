import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { env } from '../env';
import { reader, t } from '../language';
import { absoluteUrl } from './http';

export const SITE_PAGES = {
  terms: '/site/terms.html',
  privacy: '/site/privacy.html',
  childSafety: '/site/child-safety.html',
};

// Like the store's actions, these resolve to `{error}` where they fail.
const outcome = (opening) =>
  opening.then(
    () => ({}),
    () => ({ error: { message: t('errors.cannotOpen') } }),
  );

// The browser knows the device's language, but not one that was picked in the app.
function inPickedLanguage(url) {
  const { picked } = reader();
  return picked ? url.replace(/\/site\/[\w-]+\.html(?=#|$)/, `$&?lang=${picked}`) : url;
}

export const openPage = (url) =>
  outcome(openBrowserAsync(inPickedLanguage(absoluteUrl(url, env.serverUrl))));

/** The operator's contact is an email address or a web page. */
export const openContact = (contact) =>
  /^https?:/.test(contact) ? openPage(contact) : outcome(Linking.openURL(`mailto:${contact}`));
