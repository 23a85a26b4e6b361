import { waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { launch, tap, type } from './support/phone-app';

test('a changed figure is spoken once, and the first one is not', async () => {
  const figuresSpoken = () =>
    jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mock.calls.map(([text]) => text)
      .filter((text) => text.startsWith('Safe to spend'));
  await launch({ bills: [{ name: 'Phone', amount: 4000, first: '2027-01-09' }] });
  await tap('I spent');
  await type('Amount', '10');
  expect(figuresSpoken()).toEqual([]);
  await tap('Save');
  await waitFor(() => expect(figuresSpoken()).toEqual(['Safe to spend is now $400.00.']));
});
