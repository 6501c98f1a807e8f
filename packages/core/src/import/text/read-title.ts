import { namesFood } from './classify-line.ts';
import { countWords } from './clean-line.ts';
import { capitalizeSentences } from './letter-case.ts';
import { isGroupHeading } from './section-headings.ts';
import type { TextLine } from './split-sections.ts';

const MAX_TITLE_WORD_COUNT = 14;
const TITLE_PREFIX =
  /^(?:(?:recipe|title|ad) ?[:|] ?|replying to |(?:today )?(?:we['’]re|i['’]m) making |let['’]?s make )/i;
const TITLE_SUFFIX = /(?: \((?:makes|serves) [^()]{1,20}\))?[ :!]{0,5}$/i;

/** Takes the first short line, passing over an opening remark that names no food. */
export function readTitle(introduction: TextLine[]): string {
  const candidates = introduction
    .map(({ text, kind }) => ({ kind, text: text.split(/[.!?](?: |$)/, 1)[0] ?? '' }))
    .filter(
      ({ text }) =>
        !isGroupHeading(text.replace(/:$/, '')) && countWords(text) <= MAX_TITLE_WORD_COUNT,
    );
  const title =
    candidates.find(({ kind, text }) => kind === 'phrase' || namesFood(text)) ?? candidates[0];
  return capitalizeSentences(
    (title?.text ?? '').replace(TITLE_PREFIX, '').replace(TITLE_SUFFIX, ''),
  );
}
