/** Returns regular expression source that matches any of the whitespace-separated `words`. */
function buildAlternation(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|').replaceAll('-', '[- ]')})`;
}

/** Words that state the size of an item or the fullness of a measure. */
export const SIZE_PATTERN = buildAlternation(`
  extra-large medium-large medium-small medium-sized? small-sized? large-sized? good-sized?
  thumb-sized? bite-sized? large medium small big jumbo tiny lg md med sm xl
  heaping heaped level rounded scant generous
`);

/** Past participles of work that the cook does, as opposed to properties of the product. */
export const PREPARATION_PATTERN = buildAlternation(`
  beaten blanched boiled boned chilled chopped cleaned cooked cooled cored crumbled crushed cubed
  defrosted deseeded deveined diced drained grated halved hulled juiced julienned mashed melted
  minced packed peeled picked pitted pounded pureed puréed quartered rinsed scrubbed seeded shaved
  shelled shredded shucked sifted skinned sliced slivered smashed snipped soaked softened squeezed
  steamed stemmed strained thawed toasted torn trimmed warmed washed whisked zested
`);

export const ADVERB_PATTERN = buildAlternation(`
  coarsely finely firmly freshly fully gently lightly loosely partially roughly slightly thickly
  thinly thoroughly tightly very well
`);

/** Words that start a remark when they follow the name without punctuation. */
export const REMARK_PATTERN = buildAlternation(String.raw`
  for to plus such-as like preferably ideally optional divided as if at about approximately from
  cut-into cut-in broken-into mixed-with dissolved of-your of-choice or-more or-less or-to or-as
  or-\d+ or-a with-their with-its
`);
