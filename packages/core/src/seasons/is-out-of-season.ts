import type { RecipeSummary } from '../recipes/recipe.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import type { CalendarDate } from '../time/calendar-date.ts';

/** The areas and cities of the IANA time zones with a southern winter. */
const SOUTHERN_ZONE_PATTERN = buildWordPattern(`
  Antananarivo Antarctica Argentina Asuncion Auckland Australia Buenos_Aires Campo_Grande Chatham
  Gaborone Harare Johannesburg La_Paz Lima Lusaka Maputo Maseru Mauritius Mbabane Montevideo Noumea
  Punta_Arenas Reunion Santiago Sao_Paulo Stanley Windhoek
`);
const COLD_MONTHS = { northern: [11, 12, 1, 2, 3], southern: [5, 6, 7, 8, 9] };

const CHILLED_TITLE_PATTERN = buildWordPattern(`
  ajo-blanco chilled cold gazpacho hiyashi iced kongguksu naengmyeon okroshka salmorejo vichyssoise
  zaru
`);

function isColdSeason(date: CalendarDate, timeZone: string): boolean {
  const hemisphere = SOUTHERN_ZONE_PATTERN.test(timeZone) ? 'southern' : 'northern';
  return COLD_MONTHS[hemisphere].includes(Number(date.slice(5, 7)));
}

/** True for a chilled dish in the cold months of the hemisphere of `timeZone`, an IANA name. */
export function isOutOfSeason(
  { title }: Pick<RecipeSummary, 'title'>,
  date: CalendarDate,
  timeZone: string,
): boolean {
  return CHILLED_TITLE_PATTERN.test(title) && isColdSeason(date, timeZone);
}
