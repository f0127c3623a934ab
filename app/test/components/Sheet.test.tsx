import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { requestConfirmation } from '../../src/components/overlays/confirmationStore';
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
