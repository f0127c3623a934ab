import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '../../src/i18n/i18n';
import { ErrorBoundary } from '../../src/shell/ErrorBoundary';

const renderError = new Error('Render failed');
let shouldThrow;

function Content() {
  if (shouldThrow) throw renderError;
  return <Text>Recovered</Text>;
}

function renderFailingContent(onError = () => {}) {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;
}

it('reports a render error', () => {
  const onError = jest.fn();

  renderFailingContent(onError);

  expect(onError).toHaveBeenCalledWith(renderError);
});

it('renders its content again on retry', () => {
  renderFailingContent();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
