const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

type ServerAddress = { url: string } | { problem: string };

function parse(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Answers and passwords cross a network only encrypted. */
export function readServerAddress(setting: string | undefined): ServerAddress {
  if (!setting?.trim()) return { problem: 'This app was built without the address of its server.' };
  const url = parse(setting.trim());
  const isSafe = url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK.includes(url.hostname));
  if (!url || !isSafe)
    return { problem: `The server’s address must start with https://, but it is “${setting}”.` };
  return { url: url.origin + url.pathname.replace(/\/+$/, '') };
}
