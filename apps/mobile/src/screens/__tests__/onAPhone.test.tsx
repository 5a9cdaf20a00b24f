import '../../test-utils/nativeViews';

import { renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

import { keepingAwake } from '../../application/keepAwake';
import { useTabBarOptions } from '../../components/tabBar';
import { captureOnScreen, eventually, find, launch, share, tap } from '../../test-utils/app';
import { staysAboveKeyboard } from '../../test-utils/keyboardViews';
import { awakeTags } from '../../test-utils/phone/smallModules';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();

describe('with a capture open', () => {
  beforeEach(async () => {
    await launch();
    await captureOnScreen(server.serve('/a', article('Tides')));
  });

  test('the keyboard covers neither the end of a list nor Share package', async () => {
    expect(staysAboveKeyboard(await find('text-part'))).toBe(true);
    await tap('detail-menu', 'export-package');
    expect(staysAboveKeyboard(await find('package-share'))).toBe(true);
    await tap('back', 'back');
    expect(staysAboveKeyboard(await find('capture-row'))).toBe(true);
    expect(staysAboveKeyboard(await find('new-capture'))).toBe(false);
  });

  test('the screen stays awake while a package is made, and no longer', async () => {
    await tap('detail-menu', 'export-package');
    const awakeAtWrites = new Set();
    phone.beforeStep = (step) => step === 'write' && awakeAtWrites.add(awakeTags.size > 0);
    await share('package-share');
    expect([...awakeAtWrites]).toEqual([true]);
    await eventually(() => expect(awakeTags.size).toBe(0));
  });

  test('a screen reader is moved to a dialog', async () => {
    const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await tap('detail-menu', 'delete-capture');
    await screen.findByRole('heading', { name: 'Delete this capture?' });
    await eventually(() => expect(sendEvent).toHaveBeenCalledWith(expect.anything(), 'focus'));
  });
});

test('work that fails lets the screen lock, but not while other work goes on', async () => {
  await keepingAwake(async () => {
    await expect(keepingAwake(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');
    await eventually(() => expect(awakeTags.size).toBe(1));
  });
  await eventually(() => expect(awakeTags.size).toBe(0));
});

test("Android's tab bar has room for its icons and for labels at twice their size", async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const { result } = await renderHook(useTabBarOptions);
  system.restore();
  const { tabBarStyle, tabBarLabelStyle } = result.current;
  const labelHeight = tabBarLabelStyle.lineHeight * Dimensions.get('window').fontScale;
  expect(labelHeight).toBe(32);
  expect(tabBarStyle.height).toBeGreaterThanOrEqual(labelHeight + 40);
});
