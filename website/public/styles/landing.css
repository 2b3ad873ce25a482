main {
  padding-bottom: 72px;
}
.hero {
  overflow: hidden;
  background: var(--tint);
}
.hero-row {
  display: grid;
  align-items: center;
  gap: 48px;
  padding-block: 48px 64px;
}
.hero .tag {
  background: var(--card);
}
.hero h1 {
  margin-bottom: 16px;
  font-size: min(clamp(1.875rem, 9vw, 2.75rem), 15vw);
  line-height: 1.1;
  letter-spacing: -0.02em;
}
.hero em {
  display: block;
  color: var(--brand-dark);
  font-style: normal;
}
.hero .lead {
  max-width: 30rem;
}

.deck {
  display: grid;
  width: min(300px, 72vw);
  margin-inline: auto;
}
.card {
  position: relative;
  grid-area: 1 / 1;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--raised-shadow);
}
.card img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 6 / 7;
  object-fit: cover;
}
.card.back {
  transform: translate(14%, 2%) rotate(7deg) scale(0.94);
}
.card.front {
  transform: translateX(-6%) rotate(-6deg);
}
.stamp {
  position: absolute;
  top: 16px;
  right: 14px;
  padding: 0 12px;
  border: 3px solid;
  border-radius: 10px;
  background: var(--card);
  color: var(--brand-dark);
  font:
    600 24px/1.5 Poppins,
    sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  rotate: 12deg;
}
.caption {
  display: grid;
  padding: 12px 16px 16px;
  font-size: 0.875rem;
  line-height: 1.4;
}
.caption strong {
  font:
    600 1.375rem/1.5 Poppins,
    sans-serif;
}

.band {
  padding-top: 64px;
}
.band h2 {
  margin-bottom: 24px;
  font-size: min(1.75rem, 13vw);
}
.steps,
.points {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(17rem, 100%), 1fr));
  gap: 24px;
  margin: 0 0 24px;
  padding: 0;
  list-style: none;
}
.steps p,
.points p,
.invitation p {
  margin: 0;
}
.steps li {
  counter-increment: step;
}
.steps li::before {
  content: counter(step);
  display: grid;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--brand);
  color: var(--card);
  font:
    600 1.125rem Poppins,
    sans-serif;
}
.points {
  gap: 32px 24px;
  margin: 0;
}
.points li::before {
  content: '';
  display: block;
  width: 32px;
  height: 4px;
  margin-bottom: 12px;
  border-radius: 2px;
  background: var(--pink);
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  padding: clamp(24px, 5vw, 48px);
  border-radius: 24px;
  background: var(--brand-dark);
  color: var(--card);
}
.invitation h2 {
  font-size: min(1.75rem, 10vw);
  margin-bottom: 8px;
  color: inherit;
}
.invitation :focus-visible {
  outline-color: var(--card);
}

@media (min-width: 800px) {
  .hero h1 {
    font-size: clamp(2.75rem, 5.5vw, 3.75rem);
  }
  .hero-row {
    grid-template-columns: 3fr 2fr;
    padding-block: 72px;
  }
}
