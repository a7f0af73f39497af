import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as api from './support/api/call-server';
import { expectText, openApp, pressControl, t, typeText } from './support/open-app';
import { admin, fitter } from './support/records/accounts';

test('a quote that is sent after its lead was left does not come back as unsent', async () => {
  let resolveSend;
  await openApp({ user: fitter, path: '/leads/lead' });
  await typeText(t('leads.form.price'), '320');
  await pressControl(/:30\sPM/);
  jest
    .spyOn(api, 'callServer')
    .mockReturnValueOnce(new Promise((resolve) => (resolveSend = resolve)));
  await pressControl(t('leads.form.send'));
  screen.unmount();
  resolveSend();

  await openApp({ user: fitter, path: '/leads/lead' });
  expect(screen.getByLabelText(t('leads.form.price'))).toHaveDisplayValue('');
});

test('a quote reports a missing slot only once its price is valid', async () => {
  await openApp({ user: admin, path: '/leads/lead' });
  await pressControl(t('leads.form.send'));
  expect(screen.queryByText(t('leads.form.slotRequired'))).toBeNull();

  await typeText(t('leads.form.price'), '320');
  expectText(t('leads.form.slotRequired'));
});

const NO_SHOW = t('fitter.couldNotComplete.reasons.noShow');

test.each([
  ['Gate is locked', `Gate is locked\n${NO_SHOW}`],
  [t('fitter.couldNotComplete.reasons.unsafe'), NO_SHOW],
])('a common reason tapped after %j gives %j', async (text, expectedText) => {
  const label = t('fitter.couldNotComplete.reasonLabel');
  await openApp({ user: fitter, path: '/jobs/started' });
  await pressControl(t('fitter.couldNotComplete.title'));
  await typeText(label, text);
  await pressControl(NO_SHOW);
  expect(screen.getByLabelText(label)).toHaveProp('value', expectedText);
});
