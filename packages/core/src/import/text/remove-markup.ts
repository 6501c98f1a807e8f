import { decodeHTMLStrict } from 'entities';
import { Lexer, type Token } from 'marked';

const MARKUP_PATTERN = /[*_`[<\\&]|~~/g;
/** The lexer's time is quadratic in the number of marks. */
const MAX_MARK_COUNT = 120;
/** "[text][1]" needs its definition, which a single line lacks, and "[[text]]" is a wiki's. */
const REFERENCE_LINK_PATTERN = /\[([^[\]]+)\]\[[^[\]]*\]|\[\[([^[\]]+)\]\]/g;

function getTokenText(token: Token): string {
  // The numerator in "1<sup>1</sup>/<sub>2</sub>" must not join the whole number.
  if (token.raw === '<sup>') return ' ';
  if (token.type === 'image' || token.type === 'html') return '';
  // A single tilde means "about": "~5 minutes or ~1 cup".
  if (token.type === 'del') return token.raw.startsWith('~~') ? '' : token.raw;
  if ('tokens' in token && token.tokens) return token.tokens.map(getTokenText).join('');
  return 'text' in token ? token.text : token.raw;
}

/** Returns the text of one line without its Markdown and HTML: emphasis, links, images and tags. */
export function removeMarkup(line: string): string {
  const markCount = line.match(MARKUP_PATTERN)?.length ?? 0;
  if (markCount === 0 || markCount > MAX_MARK_COUNT) return line;
  const tokens = Lexer.lexInline(line.replace(REFERENCE_LINK_PATTERN, '$1$2'));
  return decodeHTMLStrict(tokens.map(getTokenText).join(''));
}
