import { addCalendarDays, countDaysBetween, toCalendarDate } from '@/engines/calendar/dates';
import { formatCount } from '@/engines/text/format';
import { formatDate } from '@/engines/text/formatDate';
import type { CalendarDate } from '@/types/calendar';
import type { Entitlement, Product } from '@/types/subscription';

import { hasLapsed } from './entitlement';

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
  return formatCount(trialDayCount, 'day');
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
  return `${charge}. Renews automatically until you cancel in your store account.`;
}

/** The stores renew up to 24 hours before a trial ends, so the last day to cancel is a day early. */
export function getTrialDates(
  { trialDayCount }: Product,
  today: CalendarDate,
): { cancelDate: CalendarDate; billingDate: CalendarDate } {
  return {
    cancelDate: addCalendarDays(today, trialDayCount - 1),
    billingDate: addCalendarDays(today, trialDayCount),
  };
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
    const remaining = dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Ends today';
    return { title: 'Free trial', value: endDate && remaining };
  }
  // The store's answer does not say whether renewal is on, so no renewal is promised.
  return {
    title: period ? `${PERIOD_LABELS[period]}, active` : 'Active',
    value: endText && `Paid until ${endText}`,
  };
}
