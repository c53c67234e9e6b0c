/** Returns the API address without a trailing slash. Throws unless it starts with `https://`. */
export function parseApiUrl(setting) {
  if (!/^https:\/\/[^\s/]\S*$/.test(setting ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${setting ?? ''}"`);
  }
  return setting.replace(/\/+$/, '');
}
