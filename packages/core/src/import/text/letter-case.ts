/** Capitalizes the first letter of each sentence. */
export function capitalizeSentences(text: string): string {
  return text.replace(
    /^[a-z]|(?<=(?:[a-z]{3}|°[CF])[.!?] )(?<!\b(?:tsp|tbsp|tbs|lbs|mins?|approx|pkg)\. )[a-z]/g,
    (letter) => letter.toUpperCase(),
  );
}

/** Lowers text that is written in capitals only. A temperature scale is always a capital. */
export function normalizeLetterCase(text: string): string {
  const loweredText = text === text.toUpperCase() ? text.toLowerCase() : text;
  return loweredText.replace(/(?<=[°º] ?|\d{3} ?|degrees )[cf]\b/g, (scale) => scale.toUpperCase());
}
