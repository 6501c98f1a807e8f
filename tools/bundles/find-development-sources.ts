/** Selects the files of the repository's dev/ directory from a Metro source map's `sources`. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => source.startsWith('/dev/'));
}
