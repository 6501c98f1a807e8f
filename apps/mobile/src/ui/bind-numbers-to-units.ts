/** Puts a no-break space after each number, so that no line breaks inside "1 cm". */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/([\d¼-¾⅐-⅞]) /g, '$1\u00A0');
}
