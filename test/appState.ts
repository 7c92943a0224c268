import { focusManager } from '@tanstack/react-query';
import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

let clockOffsetMs = 0;

/** Notifies the listeners of React Native's mocked AppState. */
export function setAppState(status: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
}

/** Moves Date.now forward for the rest of the test file, without running any timer. */
export function advancePhoneClock(milliseconds: number): void {
  clockOffsetMs += milliseconds;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockOffsetMs);
}

afterEach(() => act(() => focusManager.setFocused(undefined)));
