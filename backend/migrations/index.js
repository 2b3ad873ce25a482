import * as first from './001-first.js';
import * as entry from './002-entry.js';
import * as profiles from './003-profiles.js';
import * as deck from './004-deck.js';
import * as chats from './005-chats.js';
import * as rooms from './006-rooms.js';
import * as notifications from './007-notifications.js';
import * as moderation from './008-moderation.js';
import * as erasure from './009-erasure.js';
import * as figures from './010-figures.js';

/** By name, in order. Each has `up(kysely, engine)`. A released migration never changes. */
export const MIGRATIONS = {
  '001-first': first,
  '002-entry': entry,
  '003-profiles': profiles,
  '004-deck': deck,
  '005-chats': chats,
  '006-rooms': rooms,
  '007-notifications': notifications,
  '008-moderation': moderation,
  '009-erasure': erasure,
  '010-figures': figures,
};
