import { find } from 'linkifyjs';

export interface MessageLink {
  href: string;
  /** Where it really leads, for the member to see before it opens. */
  host: string;
}

export interface MessagePart {
  text: string;
  link?: MessageLink;
}

// A name before an @, or letters of another script, could pass for a host that it isn't.
const PLAIN_HTTPS_HOST = /^https:\/\/([a-z\d.-]+)(:\d+)?([/?#]|$)/i;

/** A message as plain text and `https` links. Every other kind of address stays text. */
export function splitAtLinks(body: string): MessagePart[] {
  const parts: MessagePart[] = [];
  let from = 0;
  for (const { value, start, end } of find(body, 'url')) {
    const host = PLAIN_HTTPS_HOST.exec(value)?.[1]?.toLowerCase();
    if (!host) continue;
    // Keyboards capitalise the first letter, and Android matches a scheme by its case.
    const href = value.replace(/^https/i, 'https');
    parts.push({ text: body.slice(from, start) }, { text: value, link: { href, host } });
    from = end;
  }
  return [...parts, { text: body.slice(from) }].filter(({ text }) => text);
}
