/** The version of everything stored on the phone. A change to any stored shape needs a migration. */
export const FORMAT_VERSION = 1;

export function serializeStoredData(data) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function parseStoredData(text) {
  const { formatVersion, data } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
  return data;
}
