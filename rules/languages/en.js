import account from './en/account.json' with { type: 'json' };
import chats from './en/chats.json' with { type: 'json' };
import deck from './en/deck.json' with { type: 'json' };
import entry from './en/entry.json' with { type: 'json' };
import load from './en/load.json' with { type: 'json' };
import notify from './en/notify.json' with { type: 'json' };
import operator from './en/operator.json' with { type: 'json' };
import phone from './en/phone.json' with { type: 'json' };
import profile from './en/profile.json' with { type: 'json' };
import staff from './en/staff.json' with { type: 'json' };
import words from './en/words.json' with { type: 'json' };

export default {
  ...account,
  ...chats,
  ...deck,
  ...entry,
  ...load,
  ...notify,
  ...operator,
  ...phone,
  ...profile,
  ...staff,
  ...words,
};
