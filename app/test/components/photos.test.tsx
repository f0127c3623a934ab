import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { PhotoCollage } from '../../src/components/photos/PhotoCollage';
import { PhotoStrip } from '../../src/components/photos/PhotoStrip';
import { i18n } from '../../src/i18n/i18n';
import { ServicesContext } from '../../src/services/appServices';
import { createFakeBackend } from '../support/fakeBackend';

const PHOTO_IDS = ['a', 'b', 'c', 'd', 'e'];

function renderPhotos(element) {
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={{ backend: createFakeBackend() }}>
        <NavigationContainer>
          <PortalProvider>{element}</PortalProvider>
        </NavigationContainer>
      </ServicesContext>
    </I18nextProvider>,
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openViewer(photoLabel, onReport) {
  renderPhotos(<PhotoStrip photoIds={PHOTO_IDS} onReport={onReport} />);
  pressButton(photoLabel);
}

it('counts the photos that do not fit into the collage', () => {
  renderPhotos(<PhotoCollage photoIds={PHOTO_IDS} />);

  expect(screen.getByRole('button', { name: 'Photo 3 of 5' })).toHaveTextContent('+2');
});

it.each([
  ['Next photo', 'Photo 3 of 5'],
  ['Previous photo', 'Photo 1 of 5'],
])('moves with "%s" from the second photo to %s', (buttonName, expected) => {
  openViewer('Photo 2 of 5');

  pressButton(buttonName);

  expect(screen.getByText(expected)).toBeVisible();
});

it('has no next button on the last photo', () => {
  openViewer('Photo 5 of 5');

  expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
});

it('reports the photo on screen', () => {
  const onReport = jest.fn();
  openViewer('Photo 2 of 5', onReport);

  pressButton('Report photo');

  expect(onReport).toHaveBeenCalledWith('b');
});

it('closes the viewer on the back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  openViewer('Photo 1 of 5');

  act(() => void addEventListener.mock.lastCall[1]());

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('explains a photo that fails to load', () => {
  openViewer('Photo 1 of 5');

  fireEvent(within(screen.getByLabelText('Photos')).getByLabelText('Photo 1 of 5'), 'error', {
    nativeEvent: { error: 'Status 404' },
  });

  expect(screen.getByText('This photo didn’t load.')).toBeVisible();
});
