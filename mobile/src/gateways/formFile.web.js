export async function appendFile(form, field, { uri, name }) {
  form.append(field, await (await fetch(uri)).blob(), name);
}
