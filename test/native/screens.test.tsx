import { describe, expect, jest, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Modal } from 'react-native';
import { routes } from '@/app/navigation/routes';
import { LANGUAGES } from '@/domain/common/languages';
import { i18n } from '@/src/i18n/i18n';
import { expectText, openApp, pressControl, t, typeText } from './support/open-app';
import { admin, customer, unnamedCustomer } from './support/records/accounts';
import { collections } from './support/records/collections';
import { CASES_BY_ROUTE } from './support/screen-cases';
import { CASE_BY_SHEET_FILE } from './support/sheet-cases';

const TABLET_SIZE = { width: 1024, height: 768 };

function countLoadingIndicators() {
  return screen.queryAllByLabelText(t('common.loading')).length;
}

describe('routes', () => {
  const cases = Object.entries(CASES_BY_ROUTE).flatMap(([routeName, routeCases]) =>
    routeCases.map(([user, path, expectedText]) => ({ routeName, user, path, expectedText })),
  );

  test('every route has a case', () => {
    expect(Object.keys(CASES_BY_ROUTE).sort()).toEqual(Object.keys(routes).sort());
  });

  test('every tab has a case', () => {
    const tabPaths = Object.values(routes)
      .flatMap(({ linking }) => Object.values(linking.screens ?? {}))
      .map((path) => `/${path}`);
    expect(cases.map(({ path }) => path)).toEqual(expect.arrayContaining(tabPaths));
  });

  test.each(cases)('$path renders $routeName', async ({ routeName, expectedText, ...options }) => {
    await openApp(options);
    expect(screen.UNSAFE_queryAllByType(routes[routeName].screen).length).toBe(1);
    expectText(expectedText);
    expect(countLoadingIndicators()).toBe(0);
  });

  test.each([
    ['/my-jobs', customer, t('booking.message')],
    ['/dispatch', admin, t('dispatch.map.title')],
    ['/shop', admin, 'Kinergy XP'],
  ])('%s has a detail pane on a tablet', async (path, user, expectedText) => {
    await openApp({ user, path, size: TABLET_SIZE });
    expectText(expectedText);
  });

  test('a tablet does not ask to choose a row of an empty list', async () => {
    const shortlist = jest.replaceProperty(collections, 'profiles/customer/shortlist', []);
    await openApp({ user: customer, path: '/shortlist', size: TABLET_SIZE });
    shortlist.restore();
    expectText(t('providers.shortlist.empty'));
    expect(screen.queryAllByText(t('providers.chooseShop')).length).toBe(0);
  });
});

describe('entry screens', () => {
  test.each(LANGUAGES)('Welcome renders in %s', async (language) => {
    await openApp({ language });
    expectText(i18n.getResource(language, 'translation', 'account.welcome.title'));
  });

  test('Sign in asks for the code that it sent', async () => {
    await openApp();
    await pressControl(t('account.mode.customer'));
    await typeText(t('account.contact.any'), 'dana@example.com');
    await pressControl(t('account.code.send'));
    expect(screen.getByLabelText(t('account.code.label'))).toBeOnTheScreen();
  });

  test('Name follows a first sign-in', async () => {
    await openApp({ user: unnamedCustomer });
    expectText(t('account.name.detail'));
  });

  test('Not configured names the missing setting', async () => {
    await openApp({ user: customer, config: { appUrl: '' } });
    expectText('EXPO_PUBLIC_APP_URL');
  });
});

describe('sheets', () => {
  test('every file that renders a sheet has a case', () => {
    const fileNames = ['app', 'src']
      .flatMap((root) => readdirSync(root, { recursive: true }).map((path) => join(root, path)))
      .filter((path) => path.endsWith('.tsx') && /<(Form)?Sheet\s/.test(readFileSync(path, 'utf8')))
      .map((path) => basename(path, '.tsx'))
      .filter((fileName) => fileName !== 'FormSheet');
    expect(Object.keys(CASE_BY_SHEET_FILE).sort()).toEqual(fileNames.sort());
  });

  test.each(Object.entries(CASE_BY_SHEET_FILE))(
    '%s opens',
    async (_fileName, [user, path, controlName, prepareScreen]) => {
      await openApp({ user, path });
      await prepareScreen?.();
      await pressControl(controlName);
      const sheet = within(screen.UNSAFE_getByType(Modal));
      expect(sheet.getByLabelText(t('common.close'))).toBeOnTheScreen();
      expect(countLoadingIndicators()).toBe(0);
    },
  );
});
