import { Field } from './field';

export const EmailField = (field) => (
  <Field
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="send"
    {...field}
  />
);
