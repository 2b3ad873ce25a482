// Decoded by hand because the page's content security policy may not let fetch read data: URLs.
function decodeDataUrl(uri, type) {
  const bytes = atob(uri.slice(uri.indexOf(',') + 1));
  return new Blob([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))], { type });
}

export async function appendFile(form, field, { uri, name, type }) {
  const blob = uri.startsWith('data:') ? decodeDataUrl(uri, type) : await (await fetch(uri)).blob();
  form.append(field, blob, name);
}
