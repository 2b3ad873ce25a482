// Tried in order against the first bytes, read as Latin-1. AVIF and HEIC share a container.
const SIGNATURES = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG\r\n/,
  WebP: /^RIFF.{4}WEBP/s,
  AVIF: /^.{4}ftyp(?:.{4}){0,8}avi[fs]/s,
  HEIC: /^.{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/s,
  GIF: /^GIF8[79]a/,
  TIFF: /^(?:II\*\0|MM\0\*)/,
  BMP: /^BM.{4}\0{4}/s,
  PDF: /^%PDF-/,
  SVG: /<svg[\s>]/i,
};

/** The format that the bytes themselves declare, whatever the upload's name and type say. */
export function pictureFormat(bytes) {
  const head = bytes.toString('latin1', 0, 512);
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(head)) ?? null;
}
