import { NUMBER_PATTERN } from '../quantities/parse-number.ts';
import { buildAlternation } from '../text/word-lists.ts';

/** Words that state the size of an item or the fullness of a measure. */
export const SIZE_PATTERN = buildAlternation(`
  extra-large medium-large medium-small medium-sized? small-sized? large-sized? good-sized?
  thumb-sized? bite-sized? large medium(?!-(?:dry|fat|grain|firm|sweet|hot)) small big jumbo tiny plump lg lrg md med sm xl
  heaping heaped level rounded scant generous
`);

const DIMENSIONS = `${NUMBER_PATTERN}(?:[- ]{0,2}(?:x|by|to|-)[- ]?${NUMBER_PATTERN}){0,2}`;
const LENGTH_UNIT = String.raw`(?:(?:inch(?:es)?|in|cm|mm)\b\.?|["”])`;

/** A size given as a length: "9-inch", "2.5cm", "1/2-inch-thick". */
export const LENGTH_PATTERN = `${DIMENSIONS}[- ]?${LENGTH_UNIT}(?:[- ](?:thick|long|wide))?`;

/** Past participles of work that the cook does, as opposed to properties of the product. */
export const PREPARATION_PATTERN = buildAlternation(`
  beaten blanched boiled boned chilled chopped cleaned cooled cored cracked crumbled crushed cubed
  defrosted deseeded deveined diced drained grated halved hulled juiced julienned mashed melted
  minced packed peeled picked pitted pounded pureed puréed quartered rinsed scrubbed seeded shaved
  shelled shredded shucked sifted skinned sliced slivered smashed snipped soaked softened squeezed
  steamed stemmed strained thawed toasted torn trimmed uncooked unpeeled warmed washed whisked zested
`);

export const ADVERB_PATTERN = buildAlternation(`
  coarsely finely firmly freshly fully gently lightly loosely partially roughly slightly thickly
  thinly thoroughly tightly very well
`);

/** Words that start a remark when they follow the name without punctuation. */
export const REMARK_PATTERN = buildAlternation(String.raw`
  for per plus such-as like e\.g\.? preferably ideally optional divided as if at about approximately
  cut-into cut-in broken-into mixed-with dissolved of-your of-choice (?:with|in)-(?:their|its)
  from-(?:the|an?|about|\d+) or-(?:more|less|to|as|a|\d+)
  to-(?:taste|serve|garnish|finish|decorate|dust|coat|cover|top|drizzle|sprinkle|grease)
  to-(?:add|thicken|equal|mix|soak|boil|line|dip|seal|dredge|deglaze|loosen|bind|fill|accompany)
  (?:i|we|you)-[\w']+ can-be which that aka also-(?:known|called) depending according \w+-free$
  to-(?:glaze|season|fry|make|thin|use|yield|brush|your) adjust approx\.? etc\.? whatever whichever
  see-(?:the|notes?|tips?|below|above|recipe) recipe-(?:below|above|follows|here) broken-in wiped
  cut-(?:length|width|cross)(?:ways|wise) soaked-overnight do-not don['’]?t undrained$
`);
