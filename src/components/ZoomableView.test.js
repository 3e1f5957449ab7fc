import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import { ZoomableView } from './ZoomableView';

const onSwipe = jest.fn();

beforeEach(() => {
  onSwipe.mockClear();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ZoomableView onSwipe={onSwipe} />
    </I18nextProvider>,
  );
  fireEvent(getArea(), 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
});

const getArea = () => screen.getByTestId('zoomArea');

function getTransform() {
  return Object.assign({}, ...StyleSheet.flatten(getArea().children[0].props.style).transform);
}

/** Each frame lists the x of every finger, at the vertical centre of the view. */
function sendGesture(frames, timestamp = 0) {
  const createEvent = (xs) => {
    const touches = xs.map((x) => ({ pageX: x, pageY: 200, locationX: x, locationY: 200 }));
    return { nativeEvent: { ...touches[0], touches, timestamp } };
  };
  fireEvent(getArea(), 'responderGrant', createEvent(frames[0].slice(0, 1)));
  frames.forEach((xs) => fireEvent(getArea(), 'responderMove', createEvent(xs)));
  fireEvent(getArea(), 'responderRelease', createEvent(frames.at(-1)));
}

const pinch = (from, to) => sendGesture([from, to]);

test('a pinch zooms around the point between the fingers', () => {
  pinch([250, 350], [200, 400]);
  expect(getTransform()).toEqual({ scale: 2, translateX: -100, translateY: 0 });
});

test('a pinch stops at four times the size', () => {
  pinch([190, 210], [0, 400]);
  expect(getTransform().scale).toBe(4);
});

test('a drag stops at the edge of the zoomed content', () => {
  pinch([150, 250], [100, 300]);
  sendGesture([[10], [390]]);
  expect(getTransform().translateX).toBe(200);
});

test('a double tap zooms in', () => {
  sendGesture([[200]], 1000);
  sendGesture([[200]], 1200);
  expect(getTransform().scale).toBe(2.5);
});

test('two slow taps do not zoom', () => {
  sendGesture([[200]], 1000);
  sendGesture([[200]], 2000);
  expect(getTransform().scale).toBe(1);
});

test('the button zooms back out', () => {
  pinch([250, 350], [200, 400]);
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  expect(getTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});

test('a swipe to the left asks for the next item', () => {
  sendGesture([[300], [100]]);
  expect(onSwipe).toHaveBeenCalledWith(1);
});

test('a drag of zoomed content is not a swipe', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  sendGesture([[300], [100]]);
  expect(onSwipe).not.toHaveBeenCalled();
});

test('a swipe works again after zooming out', () => {
  sendGesture([[200]], 1000);
  sendGesture([[200]], 1200);
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  sendGesture([[100], [300]]);
  expect(onSwipe).toHaveBeenCalledWith(-1);
});
