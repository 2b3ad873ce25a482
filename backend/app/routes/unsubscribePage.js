import { canUnsubscribe, unsubscribe } from '../services/notifications/unsubscribing.js';
import { linkPage } from './linkPage.js';

export const unsubscribeRoutes = linkPage('/unsubscribe/:id', {
  isOpen: canUnsubscribe,
  act: unsubscribe,
  words: (t, key) => t(`unsubscribeMail.${key}`),
});
