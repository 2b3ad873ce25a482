/** React Native streams a `{uri, name, type}` part from the disk. */
export async function appendFile(form, field, { uri, name, type }) {
  form.append(field, { uri, name, type });
}
