import { countDaysBetween, toCalendarDate } from '@/engines/calendar/dates';
import { getTimeOfDay } from '@/engines/profile/timeOfDay';
import { hasLapsed } from '@/engines/subscription/entitlement';
import { getCancellationDeadline } from '@/engines/subscription/trial';
import { formatCount } from '@/text/format';
import { formatDate, formatTime } from '@/text/formatDate';
import type { CalendarDate } from '@/types/calendar';
import type { Entitlement, Product } from '@/types/subscription';

const MONTHS_PER_YEAR = 12;

export const PERIOD_LABELS: Record<Product['period'], string> = {
  year: 'Yearly',
  month: 'Monthly',
};

/** Formats in the phone's locale, as the store's own purchase sheet does. */
export function formatPrice({
  price,
  currencyCode,
}: Pick<Product, 'price' | 'currencyCode'>): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

export function formatTrialLength({ trialDayCount }: Product): string {
  // The no-break space keeps the number with its unit in a heading.
  return formatCount(trialDayCount, 'day').replace(' ', '\u00A0');
}

/** Returns the line under a product's name. */
export function describeProduct(product: Product): string {
  if (product.period === 'year') {
    return `About ${formatPrice({ ...product, price: product.price / MONTHS_PER_YEAR })} a month`;
  }
  return product.trialDayCount > 0 ? `Free for ${formatTrialLength(product)}` : 'Cancel any time';
}

export function describeBillingTerms(product: Product): string {
  const price = `${formatPrice(product)} a ${product.period}`;
  const charge =
    product.trialDayCount > 0
      ? `${formatTrialLength(product)} free, then ${price}`
      : `${price}, billed today`;
  return `${charge}. Renews automatically until you cancel in the store.`;
}

/** Returns "Tuesday 12 January, 09:26". It drops the seconds, so a deadline is never shown late. */
export function formatDateTime(instant: Date): string {
  return `${formatDate(toCalendarDate(instant), 'weekdayDayMonth')}, ${formatTime(getTimeOfDay(instant))}`;
}

/** Returns the deadline of a running trial, until it has passed. */
export function describeTrialDeadline(
  { active, inTrial, expiresAt }: Entitlement,
  now: Date,
): string | undefined {
  if (!active || !inTrial || !expiresAt) return undefined;
  const deadline = getCancellationDeadline(new Date(expiresAt));
  return now < deadline ? `Cancel by ${formatDateTime(deadline)} to pay nothing.` : undefined;
}

/** `period` is undefined while the store's products are unknown. */
export function describeEntitlement(
  entitlement: Entitlement,
  period: Product['period'] | undefined,
  today: CalendarDate,
): { title: string; value?: string } {
  const { active, inTrial, expiresAt } = entitlement;
  const endDate = expiresAt && toCalendarDate(new Date(expiresAt));
  const endText = endDate && formatDate(endDate, 'shortDayMonthYear');

  if (hasLapsed(entitlement)) {
    return { title: inTrial ? 'Free trial ended' : 'Subscription ended', value: endText };
  }
  if (!active) return { title: 'Not subscribed' };
  if (inTrial) {
    const dayCount = endDate ? countDaysBetween(today, endDate) : 0;
    const remainingText = dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Ends today';
    return { title: 'Free trial', value: endDate && remainingText };
  }
  // The entitlement does not say whether renewal is on, so no renewal is promised.
  return {
    title: period ? `${PERIOD_LABELS[period]}, active` : 'Active',
    value: endText && `Paid until ${endText}`,
  };
}
