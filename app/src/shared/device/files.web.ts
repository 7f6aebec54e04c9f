/** A browser reads the file only once its user has chosen where it goes. */
const READ_WITHIN_MS = 60_000;

export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), READ_WITHIN_MS);
}

/** A download belongs to the user, and the page keeps no copy. */
export const forgetSavedFiles = async (): Promise<void> => undefined;
