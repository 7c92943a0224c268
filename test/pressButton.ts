import { fireEvent, screen } from 'expo-router/testing-library';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
