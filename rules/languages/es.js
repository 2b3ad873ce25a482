import account from './es/account.json' with { type: 'json' };
import chats from './es/chats.json' with { type: 'json' };
import deck from './es/deck.json' with { type: 'json' };
import entry from './es/entry.json' with { type: 'json' };
import load from './es/load.json' with { type: 'json' };
import notify from './es/notify.json' with { type: 'json' };
import operator from './es/operator.json' with { type: 'json' };
import phone from './es/phone.json' with { type: 'json' };
import profile from './es/profile.json' with { type: 'json' };
import staff from './es/staff.json' with { type: 'json' };
import words from './es/words.json' with { type: 'json' };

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
