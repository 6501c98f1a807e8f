/** Splits a list whose items are separated by whitespace. A hyphen joins the words of one item. */
export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

/** Returns regular expression source that matches any item of `wordList`, hyphenated or spaced. */
export function buildAlternation(wordList: string): string {
  return `(?:${splitWordList(wordList).join('|').replaceAll('-', '[- ]')})`;
}

/** Returns a pattern that finds any item of `wordList` as whole words, in any letter case. */
export function buildWordPattern(wordList: string, flags = 'i'): RegExp {
  return new RegExp(String.raw`\b${buildAlternation(wordList)}(?![a-zà-ÿ\d])`, flags);
}
