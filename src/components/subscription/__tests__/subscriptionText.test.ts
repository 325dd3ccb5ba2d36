import { describeEntitlement } from '@/components/subscription/subscriptionText';

const TODAY = '2027-01-13';

describe('describeEntitlement', () => {
  it.each([
    [true, true, '2027-01-16', 'Free trial', '3 days left'],
    [true, true, '2027-01-14', 'Free trial', '1 day left'],
    [true, true, '2027-01-13', 'Free trial', 'Ends today'],
    [true, false, '2027-12-19', 'Yearly, active', 'Paid until 19 Dec 2027'],
    [false, true, '2027-01-12', 'Free trial ended', '12 Jan 2027'],
    [false, false, '2027-01-12', 'Subscription ended', '12 Jan 2027'],
  ])('describes active %s, inTrial %s, expiry %s', (active, inTrial, date, title, value) => {
    const expiresAt = new Date(`${date}T12:00`).toISOString();
    const entitlement = { active, inTrial, expiresAt, productId: 'yearly' };

    expect(describeEntitlement(entitlement, 'year', TODAY)).toEqual({ title, value });
  });
});
