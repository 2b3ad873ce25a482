import { fieldErrors, wordFields } from '@left-leaning-dating/rules';
import { useEffect, useRef, useState } from 'react';
import { t } from '../../language';
import { showToast } from './toast';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

async function failureOf(send) {
  try {
    return (await send())?.error;
  } catch (error) {
    return error;
  }
}

/**
 * A form over one of the shared schemas. What was typed stays whatever fails: the schema's and the
 * server's messages land beside their fields, and anything else in `problem`. `onSubmit` fails by
 * throwing or, as the store's mutations do, by resolving to `{error}`. `done` holds from a save until
 * the next edit.
 */
export function useForm({ initial, schema, onSubmit, onChange }) {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState({ values, sent: false });
  const [errors, setErrors] = useState({});
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  // Two edits or two taps can come before the next render.
  const latest = useRef(values);
  const running = useRef(false);
  const onScreen = useRef(false);

  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  function set(name, value) {
    latest.current = { ...latest.current, [name]: value };
    setValues(latest.current);
    setErrors((shown) => ({ ...shown, [name]: undefined }));
    setProblem(null);
    onChange?.(latest.current);
  }

  function parse(names) {
    const parsed = schema?.safeParse(latest.current) ?? { data: latest.current };
    const issues = (parsed.error?.issues ?? []).filter(
      ({ path }) => names?.includes(path[0]) ?? true,
    );
    setProblem(null);
    setErrors(wordFields(t, fieldErrors(issues)));
    return { data: parsed.data, valid: issues.length === 0 };
  }

  /** Shows the errors of these fields only, and tells whether there were none. */
  const check = (names) => parse(names).valid;

  /** Resolves to whether it went through. */
  async function submit() {
    if (running.current) return false;
    const typed = latest.current;
    const { data, valid } = parse();
    if (!valid) return false;
    running.current = true;
    setBusy(true);
    const error = await failureOf(() => onSubmit(data));
    running.current = false;
    setBusy(false);
    if (!error) setSaved({ values: typed, sent: true });
    else if (!onScreen.current)
      showToast(t('controls.notSaved', { reason: error.message }), { tone: 'danger' });
    else if (Object.keys(error.fields ?? {}).some((name) => name in typed)) setErrors(error.fields);
    else setProblem(error.message);
    return !error;
  }

  const choice = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => set(name, value),
  });

  const field = (name) => ({
    value: String(values[name] ?? ''),
    error: errors[name],
    onChangeText: (text) => set(name, text),
  });

  const dirty = !same(values, saved.values);
  const done = saved.sent && !dirty;
  return { values, errors, problem, busy, dirty, done, set, check, submit, field, choice };
}
