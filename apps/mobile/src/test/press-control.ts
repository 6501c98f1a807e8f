import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
