/** Shows each field's error beside it, and anything else in `general`. */
function showErrors(form, general, { message = '', fields = {} }) {
  const inputs = [...form.querySelectorAll('[aria-describedby]')];
  for (const input of inputs) {
    document.getElementById(`${input.id}-error`).textContent = fields[input.name] ?? '';
    input.setAttribute('aria-invalid', input.name in fields);
  }
  const firstWrong = inputs.find((input) => input.name in fields);
  firstWrong?.focus();
  general.textContent = firstWrong ? '' : message;
}

/** Runs `action` with the form's values, one submission at a time. A failure keeps what was typed. */
export function onSubmit(form, action, general = form.querySelector('[data-form-error]')) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.hasAttribute('aria-busy')) return;
    form.setAttribute('aria-busy', 'true');
    showErrors(form, general, {});
    try {
      await action(Object.fromEntries(new FormData(form)));
    } catch (error) {
      showErrors(form, general, error);
    } finally {
      form.removeAttribute('aria-busy');
    }
  });
}
