.board {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}
.ideas {
  display: grid;
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.idea {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding: 16px;
}
.idea h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
}
.words {
  /* With large text they go below the vote. */
  flex: 1 1 9rem;
  min-width: 0;
}
.text {
  margin: 0;
  white-space: pre-wrap;
}
.idea .tag {
  margin-top: 8px;
}
.tag[data-status='built'] {
  background: var(--success);
  color: var(--card);
}
.tag[data-status='hidden'] {
  background: var(--hairline);
  color: var(--soft);
}

.vote {
  display: grid;
  justify-items: center;
  min-width: 56px;
  padding: 14px 8px 6px;
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
}
.vote::before {
  content: '';
  width: 11px;
  height: 11px;
  border: solid;
  border-width: 2.5px 0 0 2.5px;
  rotate: 45deg;
}
.vote:hover {
  background: var(--tint);
}
.vote[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--card);
}
.idea h2,
.text,
[data-idea] {
  /* A pile of combining marks would be drawn over other ideas. */
  overflow-y: clip;
}
[data-idea] {
  color: var(--text);
  font-weight: 600;
}
.author {
  margin: 4px 0 0;
  font-size: 0.875rem;
}
.button.flag {
  display: flex;
  padding-inline: 0;
  font-size: 0.875rem;
  text-align: start;
}
.staff {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

@media (min-width: 800px) {
  .board:has(> form:not([hidden])) {
    grid-template-columns: 20rem minmax(0, 1fr);
  }
}
