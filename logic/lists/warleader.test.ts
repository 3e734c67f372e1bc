import { buildProfile } from '@/testing/rulesetBuilders';

import { isWarleaderEligible } from './warleader';

it.each([
  { canBeWarleader: true, modelsPerEntry: 1, quantity: 1, expected: true },
  { canBeWarleader: false, modelsPerEntry: 1, quantity: 1, expected: false },
  { canBeWarleader: true, modelsPerEntry: 2, quantity: 1, expected: false },
  { canBeWarleader: true, modelsPerEntry: 1, quantity: 2, expected: false },
])(
  'is $expected for canBeWarleader $canBeWarleader, modelsPerEntry $modelsPerEntry, quantity $quantity',
  ({ quantity, expected, ...fields }) => {
    expect(isWarleaderEligible(buildProfile('hero', 'Hero', fields), quantity)).toBe(expected);
  },
);
