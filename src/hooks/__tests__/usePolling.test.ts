import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { usePolling } from '../usePolling';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function getInterval({ isForeground = true, isFocused = true, errorUpdatedAt = 0 }) {
  focusManager.setFocused(isForeground);
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const { result } = renderHook(() => usePolling(5000));
  return result.current({ state: { dataUpdatedAt: 1000, errorUpdatedAt } });
}

describe('usePolling', () => {
  it('polls a visible screen at its interval', () => {
    expect(getInterval({})).toBe(5000);
  });

  it('stops in the background', () => {
    expect(getInterval({ isForeground: false })).toBe(false);
  });

  it('stops under another screen', () => {
    expect(getInterval({ isFocused: false })).toBe(false);
  });

  it('backs off while requests fail', () => {
    expect(getInterval({ errorUpdatedAt: 31_000 })).toBe(30_000);
  });
});
