/** Cuisines that share most of their groceries, and so taste alike from one day to the next. */
const CUISINES_BY_REGION = {
  'East and Southeast Asia': [
    'Chinese',
    'Filipino',
    'Indonesian',
    'Japanese',
    'Korean',
    'Thai',
    'Vietnamese',
  ],
  'Latin America': ['Caribbean', 'Central American', 'Mexican', 'South American'],
  'Middle East': ['Greek', 'Middle Eastern', 'North African', 'Turkish'],
  'North America': ['American', 'Cajun'],
  'Northern Europe': ['British', 'Central European', 'Nordic'],
  'Southern Europe': ['French', 'Italian', 'Portuguese', 'Spanish'],
};

const REGIONS_BY_CUISINE = new Map<string | null, string>(
  Object.entries(CUISINES_BY_REGION).flatMap(([region, cuisines]) =>
    cuisines.map((cuisine) => [cuisine, region] as const),
  ),
);

/** A cuisine that is not listed is a region of its own. */
export function getCuisineRegion(cuisine: string | null): string | null {
  return REGIONS_BY_CUISINE.get(cuisine) ?? cuisine;
}
