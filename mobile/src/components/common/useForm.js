import { useRef, useState } from 'react';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const byField = (issues) =>
  Object.fromEntries([...issues].reverse().map(({ path, message }) => [path[0], message]));

/**
 * A form over one of the shared schemas. What was typed stays whatever fails: the schema's and the
 * server's messages land beside their fields, and anything else in `problem`.
 */
export function useForm({ initial, schema, onSubmit, onChange }) {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(values);
  const [errors, setErrors] = useState({});
  const [problem, setProblem] = useState(null);
  const [busy, setBusy] = useState(false);
  // Two edits or two taps can come before the next render.
  const latest = useRef(values);
  const running = useRef(false);

  function set(name, value) {
    latest.current = { ...latest.current, [name]: value };
    setValues(latest.current);
    setErrors((shown) => ({ ...shown, [name]: undefined }));
    setProblem(null);
    onChange?.(latest.current);
  }

  /** Resolves to whether it went through. */
  async function submit() {
    if (running.current) return false;
    const typed = latest.current;
    const parsed = schema ? schema.safeParse(typed) : { success: true, data: typed };
    setProblem(null);
    setErrors(parsed.success ? {} : byField(parsed.error.issues));
    if (!parsed.success) return false;
    running.current = true;
    setBusy(true);
    try {
      await onSubmit(parsed.data);
      setSaved(typed);
      return true;
    } catch (error) {
      const placed = Object.keys(error.fields ?? {}).some((name) => name in typed);
      if (placed) setErrors(error.fields);
      else setProblem(error.message);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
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

  return { values, errors, problem, busy, dirty: !same(values, saved), set, submit, field, choice };
}
