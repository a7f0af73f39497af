import { insertUser } from '@/dev/sample-data/insert-records';
import { LANGUAGES } from '@/domain/common/languages';
import { APP_LOCALES_DIRECTORY, readLocale } from '../support/locale-files';
import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

function getTranslation(language, key) {
  return readLocale(APP_LOCALES_DIRECTORY, language)[key];
}

async function chooseLanguage(page, currentLanguage, language) {
  const [pickerName] = getTranslation(currentLanguage, 'account.currentLanguage').split(/\s*[:：]/);
  await pressButton(page, new RegExp(`^${pickerName}`));
  await page.getByRole('radio').nth(LANGUAGES.indexOf(language)).click();
}

test('acceptance 12: switching language changes the text, in all 12 languages', async ({
  openApp,
}) => {
  const page = await openApp(null);
  let currentLanguage = 'en';
  for (const language of [...LANGUAGES].reverse()) {
    await chooseLanguage(page, currentLanguage, language);
    await expect(findText(page, getTranslation(language, 'account.welcome.title'))).toBeVisible();
    await expect(
      findText(page, getTranslation(currentLanguage, 'account.welcome.title')),
    ).toBeHidden();
    await expect(page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');
    currentLanguage = language;
  }
});

test("a fresh install uses the device's language, also for the code's message", async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, { locale: 'es-MX' });
  await pressButton(page, /^Cliente/);
  await page.getByRole('textbox').fill('pat@example.com');
  await pressButton(page, getTranslation('es', 'account.code.send'));
  await expect
    .poll(async () => (await server.readInbox('pat@example.com'))[0]?.text)
    .toContain('código');
});

test('a language chosen on Account is stored in the profile and survives a restart', async ({
  openApp,
  server,
}) => {
  const user = await insertUser(server.context);
  const page = await openApp(user, { path: '/account' });
  await chooseLanguage(page, 'en', 'de');
  await expect
    .poll(async () => (await server.readDocument(`profiles/${user.id}`)).locale)
    .toBe('de');
  await page.reload();
  await expect(findText(page, getTranslation('de', 'account.details'))).toBeVisible();
});
