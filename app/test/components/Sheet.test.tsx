import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { requestConfirmation } from '../../src/components/overlays/confirmationStore';
import { advanceTimers } from '../support/advanceTimers';
import { isAriaHidden } from '../support/isAriaHidden';
import { renderApp } from '../support/renderApp';

async function openConfirmation() {
  const onAnswer = jest.fn();
  await act(
    async () => void requestConfirmation({ title: 'Sure?', message: 'Message', confirmLabel: 'Yes' }).then(onAnswer),
  );
  return onAnswer;
}

it('resolves a confirmation with true when it is confirmed', async () => {
  const { user } = await renderApp();
  const onAnswer = await openConfirmation();

  await user.press(screen.getByRole('button', { name: 'Yes' }));

  expect(onAnswer).toHaveBeenCalledWith(true);
});

it('closes on the back button', async () => {
  await renderApp();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openConfirmation();

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(screen.queryByText('Sure?')).toBeNull();
});

it('is hidden while another screen covers its own', async () => {
  const { user, services } = await renderApp({ route: 'Prices' });
  await user.press(screen.getByRole('button', { name: 'Find a city' }));

  await act(async () => services.push.watchTaps.mock.lastCall[0]('drehpunkt://settings'));
  await advanceTimers(1000);

  expect(screen.queryByText('Find a city', { includeHiddenElements: true })).toBeNull();
});

it('stacks a reopened confirmation on another sheet without a duplicate key', async () => {
  const { user } = await renderApp({ route: 'Prices' });
  await openConfirmation();
  await user.press(screen.getByRole('button', { name: 'Yes' }));
  await advanceTimers(1000);
  await user.press(screen.getByRole('button', { name: 'Find a city' }));
  await advanceTimers();
  const logError = jest.spyOn(console, 'error');

  await openConfirmation();

  expect(logError).not.toHaveBeenCalled();
});

describe('screen readers', () => {
  it('cannot reach the screen behind an open sheet', async () => {
    await renderApp();
    const tab = screen.getByRole('tab', { name: 'Map' });

    await openConfirmation();

    expect(isAriaHidden(tab)).toBe(true);
  });

  it('reach the screen again when the sheet closes', async () => {
    const { user } = await renderApp();
    await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Yes' }));

    expect(screen.getByRole('tab', { name: 'Map' })).toBeVisible();
  });

  it('cannot reach a sheet behind another', async () => {
    const { user } = await renderApp({ route: 'Prices' });
    await user.press(screen.getByRole('button', { name: 'Find a city' }));
    const lowerTitle = screen.getByRole('heading', { name: 'Find a city' });

    await openConfirmation();

    expect(isAriaHidden(lowerTitle)).toBe(true);
  });

  it('reach only the lower sheet when the upper one closes', async () => {
    const { user } = await renderApp({ route: 'Prices' });
    const tab = screen.getByRole('tab', { name: 'Map' });
    await user.press(screen.getByRole('button', { name: 'Find a city' }));
    await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Yes' }));

    expect(screen.getByRole('heading', { name: 'Find a city' })).toBeVisible();
    expect(isAriaHidden(tab)).toBe(true);
  });
});
