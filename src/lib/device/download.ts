// Nothing tells when a download has read its address.
const STARTS_WITHIN_MS = 60_000;

/** For the browser alone. */
export function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), STARTS_WITHIN_MS);
}
