export async function saveJson(name, data) {
  const json = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(json);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

// A page keeps no files of its own.
export async function wipeFiles() {}
