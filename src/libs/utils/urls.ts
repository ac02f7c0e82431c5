/** Returns the host of an HTTPS URL, or null for any other text. */
export function getSecureHost(url: string): string | null {
  try {
    const { protocol, host } = new URL(url);
    return protocol === 'https:' ? host : null;
  } catch {
    return null;
  }
}
