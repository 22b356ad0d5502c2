/** Safari reads the address only once its user has agreed to the download. */
const ADDRESS_LIFE_MS = 10 * 60_000;

/** Has the browser save a file. */
export function download(name: string, blob: Blob): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFE_MS);
}
