import type { BillingPeriod } from '@weeknight/core/billing/subscription.ts';
import type { Offering } from '../../services/billing-client.ts';

const PERIOD_UNITS: Record<BillingPeriod, string> = { annual: 'year', monthly: 'month' };
const MONTHS_PER_YEAR = 12;

export function formatRecurringPrice({ displayPrice, period }: Offering): string {
  return `${displayPrice} a ${PERIOD_UNITS[period]}`;
}

/** Returns how much less the annual plan costs than twelve months, rounded down. */
export function getAnnualSavingsPercent(offerings: Offering[]): number {
  const annualPrice = offerings.find(({ period }) => period === 'annual')?.price;
  const monthlyPrice = offerings.find(({ period }) => period === 'monthly')?.price;
  if (!annualPrice || !monthlyPrice) return 0;
  return Math.floor(100 * (1 - annualPrice / (monthlyPrice * MONTHS_PER_YEAR)));
}
