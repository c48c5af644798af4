import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Runs `action`, then its promises and the transitions of sheets and dialogs. */
export async function performAction(action: () => void) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(500));
}

export function pressControl(role: string, name: string | RegExp) {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function fillField(label: string, text: string) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function moveSlider(label: string, value: number) {
  return performAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}
