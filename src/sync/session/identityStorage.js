// The identity `{ uid, teamId, email, storageId }` says whose data the phone holds. Removing it
// commits a sign-out.

const IDENTITY_KEY = 'cartera:identity';
const FORMAT_VERSION = 1;

export async function readIdentity(storage) {
  const json = await storage.getItem(IDENTITY_KEY);
  if (json === null) return null;
  const { version, identity } = JSON.parse(json);
  if (version !== FORMAT_VERSION)
    throw new Error(`Unsupported identity format version: ${version}`);
  return identity;
}

export const storeIdentity = (storage, identity) =>
  storage.setItem(IDENTITY_KEY, JSON.stringify({ version: FORMAT_VERSION, identity }));

export const removeIdentity = (storage) => storage.removeItem(IDENTITY_KEY);
