import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';

// `userEvent` waits 130 ms in every press, which would dominate the suite's duration.

/** Does not await the handler's promise, which can depend on the answer to a dialog. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function selectOption(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('switch', { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
