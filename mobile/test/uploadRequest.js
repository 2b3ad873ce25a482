import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const NodeFormData = globalThis.FormData;

/** The phone's XMLHttpRequest, as far as uploads use it: it reads `{uri}` parts from the disk. */
export class UploadRequest {
  headers = {};
  upload = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(form) {
    try {
      const body = new NodeFormData();
      for (const { fieldName, uri, name, type } of form.getParts()) {
        const bytes = await readFile(fileURLToPath(uri));
        body.append(fieldName, new Blob([bytes], { type }), name);
        this.upload.onprogress?.({ loaded: bytes.length, total: bytes.length });
      }
      const response = await fetch(this.url, { method: this.method, headers: this.headers, body });
      Object.assign(this, { status: response.status, responseText: await response.text() });
    } catch {
      return this.onerror();
    }
    this.onload();
  }
}
