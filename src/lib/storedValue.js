const FORMAT_VERSION = 1;

/** Resolves to null for a key that is missing, unreadable as JSON or of another format version. */
export async function readStoredValue(storage, key) {
  const text = await storage.getItem(key);
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}

export function writeStoredValue(storage, key, value) {
  return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}
