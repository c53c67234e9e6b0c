import { screen, userEvent } from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });
export const findHeading = (name) => screen.findByRole('heading', { name });

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits until the button is not busy, because a busy button ignores presses. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, busy: false }));
}

export async function replaceText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Disconnects `app` once it has stored the offline snapshot. */
export async function goOffline(app) {
  await app.waitForSnapshot();
  await app.setOnline(false);
}
