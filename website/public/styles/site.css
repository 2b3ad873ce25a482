@import 'controls.css';

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/poppins-600.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --brand: light-dark(#6c5ce7, #a79bff);
  --brand-dark: light-dark(#5849c2, #c0b8ff);
  --tint: light-dark(#ebe7fb, #2c2750);
  --pink: light-dark(#e84393, #f06ba8);
  --text: light-dark(#1a1a2e, #f1f0f8);
  --soft: light-dark(#4a4a68, #c7c5da);
  --page: light-dark(#fafafa, #12111c);
  --card: light-dark(#fff, #1e1c2d);
  --hairline: light-dark(#e0e0e0, #37344b);
  --border: light-dark(#8a8aa0, #807d9a);
  --danger: light-dark(#dc2626, #ff8a8a);
  --success: light-dark(#15803d, #6fdc98);
  --panel-padding: 24px;
  --card-shadow: 0 2px 8px rgb(0 0 0 / 10%);
  --raised-shadow: 0 12px 32px rgb(26 26 46 / 20%);
}
:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--brand-dark);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--page);
  color: var(--soft);
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  flex: 1;
}
h1,
h2,
h3,
.brand {
  margin: 0 0 8px;
  color: var(--text);
  font-family: Poppins, system-ui, sans-serif;
  font-weight: 600;
  line-height: 1.25;
}
h1 {
  /* With large text on a narrow screen, a word must still fit its line. */
  font-size: min(clamp(1.75rem, 5vw, 2.5rem), 14vw);
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1.125rem;
}
p {
  margin: 0 0 12px;
}
a {
  color: var(--brand-dark);
}
strong,
b,
dt {
  color: var(--text);
  font-weight: 600;
}

.wrap {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
  padding-inline: 20px;
}
.page {
  padding-block: 32px 64px;
}
.lead {
  max-width: 42rem;
  margin-bottom: 24px;
  font-size: 1.125rem;
}

.prose {
  max-width: 740px;
}
.prose > h2 {
  margin-top: 32px;
}
.prose ul {
  padding-left: 20px;
}
.prose li {
  margin-bottom: 8px;
}
.prose .panel {
  margin-block: 24px;
}
dl {
  display: grid;
  margin: 0 0 16px;
}
dt {
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}
dd {
  margin: 0;
  padding-bottom: 12px;
}

header,
footer {
  background: var(--card);
}
header {
  padding-block: 10px;
  border-bottom: 1px solid var(--hairline);
}
footer {
  padding-block: 20px;
  border-top: 1px solid var(--hairline);
  font-size: 0.875rem;
}
.bar,
.choices,
.choices label,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 24px;
}
footer nav {
  justify-content: flex-start;
}
footer p {
  margin: 0;
}
.choices {
  width: 100%;
  margin-top: 8px;
}
.choices label {
  max-width: 100%;
  margin: 0;
  column-gap: 12px;
}
.brand,
nav a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  margin: 0;
  font-weight: 600;
  text-decoration: none;
}
nav a:hover,
nav a[aria-current] {
  text-decoration: underline;
  text-underline-offset: 6px;
}

@media (min-width: 640px) {
  dl {
    grid-template-columns: 14rem 1fr;
  }
  dt {
    padding: 12px 20px 12px 0;
  }
  dd {
    padding-top: 12px;
    border-top: 1px solid var(--hairline);
  }
}

/* Large text on a phone: words take the room of the margins, so that fewer break. */
@media (max-width: 14em) {
  :root {
    --panel-padding: 12px;
  }
  body {
    hyphens: auto;
  }
  .prose .panel ul {
    padding: 0;
    font-size: min(1rem, 8.5vw);
    list-style: none;
  }
}

@media (max-width: 480px) {
  /* The landing page's own button opens the app, and the header stays on one line. */
  header nav a:last-child {
    display: none;
  }
  header .bar {
    column-gap: 8px;
  }
}
