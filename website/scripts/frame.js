// What every page shares: header, footer, and the operator's name and contact.
import { serverConfig } from './api.js';

document.querySelector('site-header').innerHTML = `
  <header class="wrap">
    <a class="brand" href="index.html">
      <img src="images/logo.svg" alt="" width="40" height="40" />Left Leaning Dating
    </a>
    <nav aria-label="Main"><a href="ideas.html">Ideas</a><a href="/">Open the app</a></nav>
  </header>`;

document.querySelector('site-footer').innerHTML = `
  <footer class="wrap">
    <nav aria-label="Policies">
      <a href="privacy.html">Privacy</a>
      <a href="terms.html">Terms and values</a>
      <a href="child-safety.html">Child safety</a>
      <a href="delete-account.html">Delete account</a>
    </nav>
    <p>
      Run by <span data-operator="name">the operator of this server</span>.
      <span data-operator="contact"></span>
    </p>
  </footer>`;

for (const link of document.querySelectorAll('nav a')) {
  if (link.pathname === location.pathname) link.setAttribute('aria-current', 'page');
}

/** The contact as a link where it is an email or web address, and otherwise as text. */
function contactNode(contact) {
  const href = /^[^\s@/]+@[^\s@]+$/.test(contact) ? `mailto:${contact}` : contact;
  if (!/^(mailto|https?):\S+$/.test(href)) return contact;
  return Object.assign(document.createElement('a'), { href, textContent: contact });
}

const operator = (await serverConfig)?.operator;
for (const slot of document.querySelectorAll('[data-operator]')) {
  const value = operator?.[slot.dataset.operator];
  if (value) slot.replaceChildren(slot.dataset.operator === 'contact' ? contactNode(value) : value);
}
