// Where each kind of notification leads.

const TABS = { like: 'Likes', new_people: 'Deck', notice: 'You' };

/** The arguments for `navigate`. Where it is not known what is waiting, that is the conversations. */
export function placeOf({ kind, matchId }) {
  if (matchId) return ['Conversation', { matchId }];
  return kind === 'queue' ? ['Queue', undefined] : ['Tabs', { screen: TABS[kind] ?? 'Chats' }];
}

/** Whether a route, in this mode, shows what the notification is about. */
export function shows(route, mode, notification) {
  const { kind, matchId } = notification;
  if (matchId) return route?.name === 'Conversation' && route.params.matchId === matchId;
  if (kind === 'notice' && route?.name === 'Suspended') return true;
  const name = kind === 'queue' ? 'Queue' : TABS[kind];
  return Boolean(name) && route?.name === name && (notification.mode ?? mode) === mode;
}
