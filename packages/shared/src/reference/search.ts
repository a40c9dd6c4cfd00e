import { asciiDigits, foldText } from '../rules/text';

export interface Searchable {
  codes: string[];
  names: string[];
  /** Lower comes first among equally good matches. */
  tier?: number;
}

/**
 * Makes a search over `items`. Every typed word must begin a word of a name or code. An exact code
 * comes first, then the lower tier, a whole name, a name that starts so, and the given order.
 * What matches without the `genericWords` follows, so that "Emirates Airlines" finds Emirates.
 * An empty query lists the items as given.
 */
export function searchOver<T>(
  items: T[],
  describe: (item: T) => Searchable,
  genericWords = '',
): (query: string, limit: number) => T[] {
  const entries = items.map((item) => {
    const { codes, names, tier = 0 } = describe(item);
    const ownCodes = codes.map((code) => code.toLowerCase());
    const folded = names.map(foldText);
    // The names come once more without spaces, for "easy jet" as for "hongkong".
    const joined = folded.map((name) => name.replace(/ /g, ''));
    const text = ` ${[...folded, ...joined, ...ownCodes].join(' ')}`;
    return { item, tier, codes: ownCodes, joined, text };
  });

  function matching(words: string[]): T[] {
    const whole = words.join('');
    if (whole === '') return [];
    const wordStarts = words.map((word) => ` ${word}`);
    const wholeStart = ` ${whole}`;

    const byRank: T[][] = [];
    for (const { item, tier, codes, joined, text } of entries) {
      if (!text.includes(wholeStart) && !wordStarts.every((start) => text.includes(start)))
        continue;
      const fit = joined.includes(whole)
        ? 0
        : joined.some((name) => name.startsWith(whole))
          ? 1
          : 2;
      const rank = codes.includes(whole) ? 0 : 1 + tier * 3 + fit;
      (byRank[rank] ??= []).push(item);
    }
    return byRank.flatMap((matches) => matches);
  }

  return (query, limit) => {
    if (query.trim() === '') return items.slice(0, limit);
    const words = foldText(asciiDigits(query)).split(' ');
    // By its start, since the last word may be half typed.
    const telling = words.filter((word) => !` ${genericWords}`.includes(` ${word}`));
    const looser = telling.length < words.length ? matching(telling) : [];
    return [...new Set([...matching(words), ...looser])].slice(0, limit);
  };
}
