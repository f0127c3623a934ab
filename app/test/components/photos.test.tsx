import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { ModalProvider } from '../../src/components/overlays/ModalProvider';
import { PhotoCollage } from '../../src/components/photos/PhotoCollage';
import { PhotoStrip } from '../../src/components/photos/PhotoStrip';
import { NO_ZOOM, panZoom, scaleZoom } from '../../src/components/photos/zoomTransform';
import { i18n } from '../../src/i18n/i18n';
import { ServicesContext } from '../../src/services/appServices';
import { advanceTimers } from '../support/advanceTimers';
import { createFakeBackend } from '../support/fakeBackend';
import { isAriaHidden } from '../support/isAriaHidden';

const PHOTO_IDS = ['a', 'b', 'c', 'd', 'e'];

function renderPhotos(element) {
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={{ backend: createFakeBackend() }}>
        <NavigationContainer>
          <ModalProvider>{element}</ModalProvider>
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

it('hides the screen behind the viewer from screen readers', () => {
  openViewer('Photo 1 of 5');

  expect(isAriaHidden(screen.getByLabelText('Photo 5 of 5', { includeHiddenElements: true }))).toBe(true);
});

it('explains a photo that fails to load', () => {
  openViewer('Photo 1 of 5');

  fireEvent(within(screen.getByLabelText('Photos')).getByLabelText('Photo 1 of 5'), 'error', {
    nativeEvent: { error: 'Status 404' },
  });

  expect(screen.getByText('This photo didn’t load.')).toBeVisible();
});

describe('paging', () => {
  /** Fires the first gesture of its kind: the pager's pan, or the tap or pinch of the first photo. */
  async function fireGesture(handlerName, events = []) {
    const gestures = screen.UNSAFE_getAllByType(GestureDetector).flatMap(({ props }) => props.gesture.toGestureArray());
    fireGestureHandler(
      gestures.find((gesture) => gesture.handlerName === handlerName),
      events,
    );
    await advanceTimers(1000);
  }

  function swipeToNextPhoto() {
    return fireGesture('PanGestureHandler', [{ translationX: -300, velocityX: 0 }]);
  }

  it.each([
    ['a double tap', 'TapGestureHandler', []],
    ['a pinch', 'PinchGestureHandler', [{ scale: 1 }, { scale: 1 }, { scale: 2 }]],
  ])('is off after %s', async (_, handlerName, events) => {
    openViewer('Photo 1 of 5');
    await fireGesture(handlerName, events);

    await swipeToNextPhoto();

    expect(screen.getByText('Photo 1 of 5')).toBeVisible();
  });

  it('is on again after a second double tap', async () => {
    openViewer('Photo 1 of 5');
    await fireGesture('TapGestureHandler');
    await fireGesture('TapGestureHandler');

    await swipeToNextPhoto();

    expect(screen.getByText('Photo 2 of 5')).toBeVisible();
  });

  it('is on again on return to a photo that was left zoomed', async () => {
    openViewer('Photo 1 of 5');
    await fireGesture('TapGestureHandler');
    pressButton('Next photo');
    pressButton('Previous photo');

    await swipeToNextPhoto();

    expect(screen.getByText('Photo 2 of 5')).toBeVisible();
  });
});

describe('zoom', () => {
  const viewport = { width: 400, height: 600, aspectRatio: 1 };
  const center = { x: 200, y: 300 };

  it('keeps the content under the fingers in place', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 50, y: 350 }, viewport)).toEqual({ scale: 2, translateX: 150, translateY: -50 });
  });

  it.each([
    [0.5, 1],
    [10, 4],
  ])('limits a pinch by %d to the scale %d', (factor, expected) => {
    expect(scaleZoom(NO_ZOOM, factor, center, viewport).scale).toBe(expected);
  });

  it("stops a pan at the photo's edges", () => {
    const zoom = panZoom({ ...NO_ZOOM, scale: 2 }, { x: 999, y: -999 }, viewport);

    expect(zoom).toEqual({ scale: 2, translateX: 200, translateY: -100 });
  });
});
