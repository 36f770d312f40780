/** Some browsers read the address only after asking where to save. */
const KEEP_ADDRESS_MS = 60_000;

/** Hands text to the browser as a download. */
export function saveTextFile({ name, mimeType, text }: { name: string; mimeType: string; text: string }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
