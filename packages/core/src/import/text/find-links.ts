export const MAX_URL_LENGTH = 2048;

const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"“”]{3,2048}/gi;
/** A whole input such as "example.com/soup", as people type an address. */
const BARE_ADDRESS_PATTERN = /^(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}(?:[/?#]\S*)?$/i;

/** Drops the punctuation of the sentence around a link, keeping the link's own parentheses. */
function trimPunctuation(link: string): string {
  const punctuation = link.includes('(') ? /[.,;:!?'’…\]]{1,5}$/ : /[.,;:!?'’…)\]]{1,5}$/;
  return link.replace(punctuation, '');
}

/** Returns the http and https links in `text`, in order. A missing scheme becomes https. */
export function findLinks(text: string): string[] {
  const trimmedText = text.trim();
  const links = BARE_ADDRESS_PATTERN.test(trimmedText)
    ? [trimmedText]
    : (text.match(LINK_PATTERN) ?? []);
  return links
    .map(trimPunctuation)
    .map((link) => (/^https?:/i.test(link) ? link : `https://${link}`))
    .filter((link) => link.length <= MAX_URL_LENGTH);
}

export function hasLink(text: string): boolean {
  return text.search(LINK_PATTERN) >= 0;
}

export function removeLinks(text: string): string {
  return text.replace(LINK_PATTERN, '').replace(/ \($/, '').trim();
}

/** Returns the host name of `link` without "www.", for display. */
export function getSiteName(link: string): string {
  return /^https?:\/\/(?:[^/?#@]*@)?(?:www\.)?([^/?#:]*)/i.exec(link)?.[1]?.toLowerCase() ?? link;
}
