import { layout } from './layout.js';
import { pageTools } from './markup.js';
import { deleteAccount } from './pages/deleteAccount.js';
import { ideas } from './pages/ideas.js';
import { landing } from './pages/landing.js';
import { childSafety, privacy, terms } from './pages/policies.js';

const PAGES = {
  index: landing,
  ideas,
  privacy,
  terms,
  'child-safety': childSafety,
  'delete-account': deleteAccount,
};

export const PAGE_NAMES = Object.keys(PAGES);

/** A whole page as HTML. `reader` is `{t, language, chosen, operator}`. */
export function renderPage(name, reader) {
  const tools = pageTools(reader);
  return layout(tools, name, PAGES[name](tools));
}
