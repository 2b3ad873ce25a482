export async function saveZip(name, response) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

// A page keeps no files of its own.
export async function wipeFiles() {}
