import { act, fireEvent, screen } from '@testing-library/react-native';

/** The longest chain of renders in which each starts a query that causes the next. */
const RENDER_PASS_COUNT = 4;
const RENDER_PASS_MS = 4;

/** Waits for pending queries and the renders that follow them. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PASS_MS));
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressByRole(role: string, name: string | RegExp) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function fireInputEvent(
  label: string,
  eventName: string,
  ...data: unknown[]
) {
  fireEvent(screen.getByLabelText(label), eventName, ...data);
  await flushUpdates();
}

/** Confirms a date in the open date picker. The date must be within a month of the one shown. */
export async function pickDate(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  // The calendar renders its months only after it has been measured.
  for (const element of screen
    .UNSAFE_getByProps({ mode: 'single', visible: true })
    .findAll((node) => node.type === 'View' && node.props.onLayout)) {
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });
  }
  await pressElement(
    await screen.findByTestId(
      `react-native-paper-dates-day-${year}-${month - 1}-${day}`,
    ),
  );
  await pressButton('Done');
}

/** Performs a screen reader's swipe on an adjustable element. */
export async function adjustElement(
  name: string | RegExp,
  actionName: 'increment' | 'decrement',
) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}
