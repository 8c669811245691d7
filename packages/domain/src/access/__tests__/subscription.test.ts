import { describe, expect, it } from 'vitest';

import { getSubscriptionAccess, isExpiryNear } from '../index.ts';

describe('getSubscriptionAccess', () => {
  it.each([
    ['2027-02-28T23:59:59Z', { level: 'full' }],
    ['2027-03-01T00:00:00Z', { level: 'readOnly', remainingDayCount: 7 }],
    ['2027-03-07T23:00:00Z', { level: 'readOnly', remainingDayCount: 1 }],
    ['2027-03-08T00:00:00Z', { level: 'locked' }],
  ])('at %s gives %j for a subscription that expires on 1 March', (now, expected) => {
    const subscription = { active: true, expiresAt: '2027-03-01T00:00:00.000Z' };

    expect(getSubscriptionAccess(subscription, new Date(now))).toEqual(expected);
  });

  it('locks an account that has no subscription', () => {
    expect(getSubscriptionAccess({ active: false, expiresAt: null }, new Date())).toEqual({
      level: 'locked',
    });
  });
});

it.each([
  ['2027-02-21T23:59:59Z', false],
  ['2027-02-22T00:00:00Z', true],
])('at %s finds an expiry on 1 March near: %s', (now, expected) => {
  const subscription = { active: true, expiresAt: '2027-03-01T00:00:00.000Z' };

  expect(isExpiryNear(subscription, new Date(now))).toBe(expected);
});
