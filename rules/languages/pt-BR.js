import account from './pt-BR/account.json' with { type: 'json' };
import chats from './pt-BR/chats.json' with { type: 'json' };
import deck from './pt-BR/deck.json' with { type: 'json' };
import entry from './pt-BR/entry.json' with { type: 'json' };
import load from './pt-BR/load.json' with { type: 'json' };
import notify from './pt-BR/notify.json' with { type: 'json' };
import operator from './pt-BR/operator.json' with { type: 'json' };
import phone from './pt-BR/phone.json' with { type: 'json' };
import profile from './pt-BR/profile.json' with { type: 'json' };
import staff from './pt-BR/staff.json' with { type: 'json' };
import words from './pt-BR/words.json' with { type: 'json' };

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
