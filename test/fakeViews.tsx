import type { LocalDateTime } from '@rangeline/core';
import { act, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../src/platform/dateTimePicker/DateTimePickerProps';
import type { AuthorizationWebViewProps } from '../src/platform/webView/AuthorizationWebViewProps';

export function FakeDateTimePicker() {
  return null;
}

export function FakeAuthorizationWebView() {
  return null;
}

/** Confirms the open picker with `changes` applied to its value. */
export function pickDateTime(changes: Partial<LocalDateTime>) {
  const { value, onConfirm } = screen.UNSAFE_getByType(FakeDateTimePicker)
    .props as DateTimePickerProps;
  act(() => onConfirm({ ...value, ...changes }));
}

export function getWebViewProps() {
  return screen.UNSAFE_getByType(FakeAuthorizationWebView)
    .props as AuthorizationWebViewProps;
}
