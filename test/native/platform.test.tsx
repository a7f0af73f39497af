import '@rnmapbox/maps/setup-jest';
import { describe, expect, jest, test } from '@jest/globals';
import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { isRunningInExpoGo, reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { isTaskDefined } from 'expo-task-manager';
import {
  DeviceEventEmitter,
  I18nManager,
  Linking,
  Modal,
  NativeModules,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import linkedPaths from '@/app/navigation/linked-paths.json';
import { getInviteLink } from '@/domain/members/invite';
import { TARGET_BY_NOTICE_KIND } from '@/domain/notices/notice';
import { getNoticeLink } from '@/domain/notices/notice-link';
import { OutlineMap } from '@/src/components/maps/OutlineMap';
import { POSITION_TASK_NAME } from '@/src/tracking/position-task';
import {
  APP_URL,
  expectText,
  flushUpdates,
  openApp,
  pressControl,
  t,
  typeText,
} from './support/open-app';
import { microphone } from './support/recognition-module';
import { admin, customer, fitter } from './support/records/accounts';
import { startedJob } from './support/records/jobs';

// The library's own mock lacks these two events.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

const JOB_WITH_MAPBOX = { user: fitter, path: '/jobs/started', config: { mapboxToken: 'token' } };

function countElements(type) {
  return screen.UNSAFE_queryAllByType(type).length;
}

describe('start-up', () => {
  test('the position task is defined before any screen renders', () => {
    expect(isTaskDefined(POSITION_TASK_NAME)).toBe(true);
  });

  test.each([
    ['ar', 2, 'two'],
    ['pl', 5, 'many'],
    ['ru', 22, 'few'],
  ])('the plural polyfill puts %s %d in the category "%s"', (language, count, expected) => {
    expect(new Intl.PluralRules(language).select(count)).toBe(expected);
  });

  test("a caller's class overrides the kit's, as it does in CSS", async () => {
    await openApp();
    expect(screen.getByText('English')).toHaveStyle({ textAlign: 'center' });
  });

  test('Arabic restarts the app right to left', async () => {
    jest.spyOn(I18nManager, 'forceRTL');
    await openApp({ language: 'ar' });
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  test('the phone hands every notice and invite link to the app', () => {
    const noticeLinks = Object.keys(TARGET_BY_NOTICE_KIND).flatMap((kind) =>
      [null, 'shop'].map((shopId) => getNoticeLink({ kind, shopId, targetId: 'id' })),
    );
    const unclaimedLinks = [...noticeLinks, getInviteLink('', 'K7M2Q9XD')].filter(
      (link) => !linkedPaths.some((prefix) => link.startsWith(prefix)),
    );
    expect(unclaimedLinks).toEqual([]);
  });

  test("a link with the app's scheme opens its screen", async () => {
    await openApp({ user: customer, url: 'lugline://chat/booked' });
    expectText('The gate code is 4412');
  });

  test('a link opens its screen in the running app', async () => {
    await openApp({ user: customer });
    const [, listener] = Linking.addEventListener.mock.calls.at(-1);
    act(() => listener({ url: `${APP_URL}/chat/booked` }));
    await flushUpdates();
    expectText('The gate code is 4412');
  });

  test('the last link does not outlive the session', async () => {
    await openApp({ user: customer, path: '/chat/booked' });
    screen.unmount();
    expect(clearInitialURL).toHaveBeenCalledTimes(1);
  });
});

describe('a sheet inside a sheet', () => {
  async function openDeleteConfirmation() {
    await openApp({ user: admin, path: '/shop/prices' });
    await pressControl(/Kinergy XP/);
    await pressControl(t('prices.delete'));
  }

  test("shares its parent's Modal", async () => {
    await openDeleteConfirmation();
    expectText(t('prices.deleteMessage'));
    expect(countElements(Modal)).toBe(1);
  });

  test('closes alone when the system asks the Modal to close', async () => {
    await openDeleteConfirmation();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryAllByText(t('prices.deleteMessage')).length).toBe(0);
    expect(screen.getByDisplayValue('Kinergy XP')).toBeOnTheScreen();
  });
});

describe('Mapbox', () => {
  test('gets the job as longitude, then latitude', async () => {
    await openApp(JOB_WITH_MAPBOX);
    const [, markers] = screen.UNSAFE_getByType(Mapbox.MapView).props.children;
    expect(markers[0].props.coordinate).toEqual([startedJob.lon, startedJob.lat]);
  });

  test('falls back to the outline map when its style fails to load', async () => {
    await openApp(JOB_WITH_MAPBOX);
    fireEvent(screen.UNSAFE_getByType(Mapbox.MapView), 'mapLoadingError');
    await flushUpdates();
    expect(countElements(OutlineMap)).toBe(1);
  });
});

test("speech becomes the assistant's first message", async () => {
  await openApp({ user: customer, path: '/assistant' });
  await pressControl(t('voice.speech.hold'));
  act(() => void microphone.hearText('It grinds when I brake'));
  await pressControl(t('voice.speech.listening'));
  expectText(t('assistant.review'));
});

describe('Expo Go', () => {
  async function openInExpoGo(options) {
    isRunningInExpoGo.mockReturnValue(true);
    await openApp(options);
  }

  test('draws the outline map, even with a Mapbox token', async () => {
    await openInExpoGo(JOB_WITH_MAPBOX);
    expect(countElements(OutlineMap)).toBe(1);
  });

  test('offers typing instead of voice', async () => {
    await openInExpoGo({ user: fitter, path: '/jobs/started' });
    await pressControl(t('voice.title'));
    expectText(t('voice.speech.problems.unavailable'));
  });

  test('does not restart for Arabic', async () => {
    await openInExpoGo({ language: 'ar' });
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  test('a field that the keyboard covers is scrolled into view', async () => {
    await openApp({ user: admin, path: '/shop/details' });
    const field = { top: 500, height: 50 };
    const visibleHeight = 300;
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_content, onSuccess) => onSuccess(0, field.top, 350, field.height),
    });

    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: visibleHeight } } });

    const [[{ y }]] = scrollView.instance.scrollTo.mock.calls;
    expect(y).toBeLessThanOrEqual(field.top);
    expect(y + visibleHeight).toBeGreaterThanOrEqual(field.top + field.height);
  });
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await flushUpdates();
    }

    test('returns from Sign in to Welcome', async () => {
      await openApp();
      await pressControl(t('account.mode.customer'));
      await pressBack();
      expectText(t('account.welcome.title'));
    });

    test('goes home from a screen that a link opened', async () => {
      await openApp({ user: customer, path: '/chat/booked' });
      await pressBack();
      expect(screen.getByRole('tab', { selected: true })).toBeOnTheScreen();
    });

    test("returns to a screen's previous step", async () => {
      await openApp({ user: admin, path: '/shop/prices' });
      await pressControl(t('prices.import.title'));
      await pressControl(t('prices.import.chooseFile'));
      await pressBack();
      expectText(t('prices.import.formats'));
    });

    test('asks before it discards typed text', async () => {
      await openApp({ user: fitter, path: '/jobs/started/extra-work' });
      await typeText(t('payments.extra.name'), 'Valve stem');
      await pressBack();
      expectText(t('common.discard.title'));
    });
  });
}
