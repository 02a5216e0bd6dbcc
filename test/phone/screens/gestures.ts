// What a user does and sees on the focused screen. Elements are named by their testID.
import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { ActivityIndicator, DeviceEventEmitter, TextInput } from 'react-native';
import { waitUntil } from './waitUntil';

type Element = ReturnType<typeof screen.getByTestId>;

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** Returns the text of each element that has `testId`, without waiting. */
export function listTexts(testId: string | RegExp): string[] {
  return screen.queryAllByTestId(testId).map(getText);
}

/** Waits for the first element that has `testId` and contains `text`. */
export function findElement(testId: string, text = ''): Promise<Element> {
  return waitUntil(() => {
    const element = screen.queryAllByTestId(testId).find((candidate) => getText(candidate).includes(text));
    if (!element) throw new Error(`No visible element has testID "${testId}" and text "${text}"`);
    return element;
  });
}

export async function readText(testId: string): Promise<string> {
  return getText(await findElement(testId));
}

export async function readInputValue(testId: string): Promise<string> {
  return (await findElement(testId)).props.value;
}

export async function pressButtons(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    fireEvent.press(await findElement(testId));
    await setImmediate();
  }
}

export async function typeText(testId: string, text: string): Promise<void> {
  fireEvent.changeText(await findElement(testId), text);
}

export function pressHardwareBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Waits until the button that has `testId` shows no spinner. */
export async function waitUntilIdle(testId: string): Promise<void> {
  await waitUntil(async () => {
    const spinners = (await findElement(testId)).findAllByType(ActivityIndicator);
    if (spinners.length > 0) throw new Error(`The button with testID "${testId}" is busy`);
  });
}

/** React Native's Jest preset replaces `TextInput.focus` with a mock, whose `this` is the input. */
export function getFocusedTestId(): string | undefined {
  const inputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[];
  return inputs.at(-1)?.props.testID;
}
