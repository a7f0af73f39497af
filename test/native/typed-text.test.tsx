import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { MAX_MESSAGE_LENGTH } from '@/domain/common/limits';
import { expectText, openApp, pressControl, t, typeText } from './support/open-app';
import { customer } from './support/records/accounts';
import { collections } from './support/records/collections';

test.each([
  ['name', customer.name, t('account.name.label')],
  ['email', customer.email, t('account.contact.email')],
])('the %s sheet asks before it discards typed text', async (_field, rowName, label) => {
  await openApp({ user: customer, path: '/account' });
  await pressControl(rowName);
  await typeText(label, 'dana');
  await pressControl(t('common.close'));
  expectText(t('common.discard.title'));
});

test('the card sheet asks before it discards a card', async () => {
  await openApp({ user: customer, path: '/bookings/booked' });
  await pressControl(t('payments.card.add'));
  await typeText('Card number', '4242424242424242');
  await pressControl(t('common.close'));
  expectText(t('common.discard.title'));
});

test('a half-written review is kept while a tablet shows another booking', async () => {
  const completedRowName = t('common.jobStatus.completed');
  jest.replaceProperty(collections, 'shops/shop/reviews', []);
  await openApp({ user: customer, path: '/my-jobs', size: { width: 1024, height: 768 } });
  await pressControl(completedRowName);
  await pressControl(t('reviews.stars', { count: 4 }));
  await typeText(t('reviews.text'), 'On time and');

  await pressControl(t('common.jobStatus.booked'));
  await pressControl(completedRowName);
  expect(screen.getByLabelText(t('reviews.text'))).toHaveDisplayValue('On time and');
});

test('a review that is too long names the limit', async () => {
  jest.replaceProperty(collections, 'shops/shop/reviews', []);
  await openApp({ user: customer, path: '/bookings/completed' });
  await pressControl(t('reviews.stars', { count: 4 }));
  await typeText(t('reviews.text'), 'a'.repeat(MAX_MESSAGE_LENGTH + 1));
  expectText(t('validation.tooLong', { limit: MAX_MESSAGE_LENGTH }));
});

test('choosing a place keeps a typed ZIP whose field still has the focus', async () => {
  await openApp({ user: customer, path: '/tires' });
  await typeText(t('common.zip'), '78613');
  await pressControl(t('common.place.home'));
  expect(screen.getByLabelText(t('common.zip'))).toHaveDisplayValue('78613');
});
