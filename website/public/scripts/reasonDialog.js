import { api, newId } from './api.js';
import { onSubmit } from './forms.js';

/** Gives `ask(idea, onDone)`, which opens the dialog and posts its reason and note to `path`. */
export function reasonDialog(id, path, more) {
  const dialog = document.getElementById(id);
  const form = dialog.querySelector('form');
  let asked;

  onSubmit(form, async (values) => {
    const { idea, clientId, onDone } = asked;
    await api('POST', path, { context: 'idea', refId: idea.id, clientId, ...values, ...more });
    asked = null;
    dialog.close();
    onDone();
  });
  dialog.querySelector('[data-close]').addEventListener('click', () => dialog.close());

  return (idea, onDone) => {
    // Opened again for the same idea, it still has what was typed, and a retry is not a second one.
    if (asked?.idea.id !== idea.id) {
      form.reset();
      asked = { idea, clientId: newId(), onDone };
    }
    dialog.querySelector('[data-idea]').textContent = idea.title;
    dialog.showModal();
  };
}
