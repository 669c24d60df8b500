// React Native's `URL` takes an `@` in the path or query for the end of a user name,
// which would let a page display another site's host.
const ORIGIN_PATTERN = /^(https?):\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/;

interface PageOrigin {
  /** Only the scheme for a URL that is not http(s), such as `about:blank`. */
  host: string;
  isSecure: boolean;
}

export function parsePageOrigin(url: string): PageOrigin {
  const match = ORIGIN_PATTERN.exec(url);
  return match
    ? { host: match[2], isSecure: match[1] === 'https' }
    : { host: url.slice(0, url.indexOf(':') + 1), isSecure: false };
}
