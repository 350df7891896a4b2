import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

function pressBack(isEnabled: boolean) {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(isEnabled, onBack), { wrapper: NavigationContainer });
  DeviceEventEmitter.emit('hardwareBackPress');
  return onBack;
}

test('back calls the handler, on Android only', () => {
  expect(pressBack(true)).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('back does not call a disabled handler', () => {
  expect(pressBack(false)).not.toHaveBeenCalled();
});
