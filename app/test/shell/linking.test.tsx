import { createPriceAreaLink } from '@drehpunkt/domain';
import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../../src/shell/App';
import { advanceTimers } from '../support/advanceTimers';
import { renderApp } from '../support/renderApp';

let mockRetainedUrl = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockRetainedUrl,
  clearInitialURL: () => (mockRetainedUrl = null),
  addEventListener: () => ({ remove: () => {} }),
}));

async function relaunchApp(services) {
  screen.unmount();
  render(<App services={services} />);
  await advanceTimers();
  await advanceTimers();
}

it('passes the back button to the screen that a link opened at launch', async () => {
  const { services } = await renderApp();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  mockRetainedUrl = createPriceAreaLink('14713000');
  await relaunchApp(services);

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(await screen.findByRole('heading', { name: 'Saxony' })).toBeVisible();
});

it('does not open the launch link again after a reload', async () => {
  const { services } = await renderApp();
  mockRetainedUrl = createPriceAreaLink('14713000');
  await relaunchApp(services);

  await relaunchApp(services);

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
