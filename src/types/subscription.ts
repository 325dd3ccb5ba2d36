import type { Timestamp } from './calendar';

export interface Entitlement {
  active: boolean;
  /** Empty when the user has never subscribed. */
  productId: string;
  inTrial: boolean;
  expiresAt?: Timestamp;
}

export interface Product {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 when the store offers this user no trial. */
  trialDayCount: number;
}
