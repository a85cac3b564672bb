import { fireEventAsync, screen, within } from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Presses a button of the topmost sheet. */
export async function pressSheetButton(name: string | RegExp): Promise<void> {
  const [sheet] = (await screen.findAllByTestId('sheet')).slice(-1);
  await fireEventAsync.press(await within(sheet).findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function signOut(): Promise<void> {
  await pressButton('Sign out');
  await pressSheetButton('Sign out');
}
