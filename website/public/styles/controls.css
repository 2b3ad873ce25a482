.panel {
  padding: var(--panel-padding);
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.notice {
  font-size: min(1rem, 9vw);
  padding: 12px;
  border-left: 4px solid var(--brand);
  border-radius: 0 10px 10px 0;
  background: var(--tint);
}
.tag {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--brand-dark);
  font-size: 0.875rem;
  font-weight: 600;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 0;
}

button,
input,
textarea,
select {
  min-height: 48px;
  border-radius: 10px;
  font: inherit;
}
button {
  cursor: pointer;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: var(--brand);
  color: var(--card);
  font-weight: 600;
  text-decoration: none;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active,
[aria-busy] button {
  filter: brightness(0.88);
}
[aria-busy] button {
  cursor: progress;
}
.button.secondary {
  border-color: var(--brand);
  background: var(--card);
  color: var(--brand-dark);
}
.button.ghost {
  padding-inline: 8px;
  background: none;
  color: var(--brand-dark);
}
.button.danger {
  background: var(--danger);
}

label {
  display: block;
  margin: 16px 0 4px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
}
input,
textarea,
select {
  max-width: 100%;
  padding: 10px 12px;
  border: 1px solid var(--border);
  background: var(--card);
  color: var(--text);
}
input,
textarea {
  display: block;
  width: 100%;
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}
.error,
.done {
  margin: 8px 0 0;
  font-size: 0.875rem;
}
.error {
  color: var(--danger);
}
.done {
  color: var(--success);
}
.error:empty,
.done:empty {
  margin: 0;
}
.error + .button,
.error + .actions {
  margin-top: 16px;
}

dialog {
  width: 30rem;
  max-width: calc(100% - 16px);
  border: 0;
  color: inherit;
}
dialog::backdrop {
  background: rgb(4 3 10 / 60%);
}
dialog select {
  width: 100%;
}

.sign-in {
  max-width: 30rem;
}
.signed-in .button {
  padding-inline: 0;
}
.signed-in {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  margin-bottom: 12px;
  font-size: 0.875rem;
}
