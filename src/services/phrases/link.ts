import { linkSchema } from '@/types/records';

/** "example.com:8080" starts with a host, and "tel:112" with a scheme. */
const SCHEME = /^[a-z][a-z\d+-]*:/i;

/** The web address in what someone typed, or null if it is anything else. */
export function parseLink(typed: string): string | null {
  const address = typed.trim();
  let url: URL;
  try {
    url = new URL(SCHEME.test(address) ? address : `https://${address}`);
  } catch {
    return null;
  }
  // A name before an @ is an email address, or hides where the link really leads.
  if (url.username || url.password) return null;
  if (url.hostname.includes('%') || (!SCHEME.test(address) && !/\S\.[^\s\d]|(\d+\.){3}\d/.test(address)))
    return null;
  return linkSchema.safeParse(url.href).data ?? null;
}

/** The site that a link leads to. */
export const hostOf = (link: string) => new URL(link).host;
