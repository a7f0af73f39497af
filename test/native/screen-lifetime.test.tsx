import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useNetwork } from '@/src/services/network';
import { updateDocument } from './support/api/documents';
import { expectText, flushUpdates, openApp, pressControl, t, typeText } from './support/open-app';
import { admin, customer, fitter, vehicle } from './support/records/accounts';
import { collections } from './support/records/collections';
import { notices } from './support/records/messages';
import { request } from './support/records/requests';

const TABLET_SIZE = { width: 1024, height: 768 };
const NOTICES_PATH = 'profiles/customer/notices';

test('a save that resolves after its screen was left does not close the current one', async () => {
  let resolveSave;
  await openApp({ user: customer, path: '/garage' });
  await pressControl(new RegExp(vehicle.model));
  updateDocument.mockReturnValueOnce(new Promise((resolve) => (resolveSave = resolve)));
  await pressControl(t('garage.save'));
  await pressControl(t('common.back'));
  await pressControl(t('account.title'));

  resolveSave();
  await flushUpdates();
  expectText(t('account.detail'));
});

test("one member's unsent quote is not shown to the next member who signs in", async () => {
  await openApp({ user: admin, path: '/leads/lead' });
  await typeText(t('leads.form.price'), '320');
  screen.unmount();

  await openApp({ user: fitter, path: '/leads/lead' });
  expect(screen.getByLabelText(t('leads.form.price'))).toHaveDisplayValue('');
});

test("a request in a tablet's inactive tab marks its notice read only once it is shown", async () => {
  const notice = { ...notices[0], id: 'new_quote', kind: 'new_quote', targetId: request.id };
  const expectedUpdate = [NOTICES_PATH, notice.id, { isRead: true }];
  jest.replaceProperty(collections, 'jobs', []);
  jest.replaceProperty(collections, NOTICES_PATH, [notice]);
  AppState.currentState = 'active';
  useNetwork.setState({ isOnline: false });
  await openApp({ user: customer, size: TABLET_SIZE });
  await pressControl(new RegExp(t('common.tabs.MyJobs')));
  await pressControl(t('common.tabs.Garage'));

  act(() => useNetwork.setState({ isOnline: true }));
  await flushUpdates();
  expect(updateDocument).not.toHaveBeenCalledWith(...expectedUpdate);

  await pressControl(new RegExp(t('common.tabs.MyJobs')));
  expect(updateDocument).toHaveBeenCalledWith(...expectedUpdate);
});
