import { createElement, useImperativeHandle } from 'react';

// These render bare host elements, so that tests in plain Node need not load React Native.

export function TestImage(props) {
  return createElement('Image', { accessible: Boolean(props.accessibilityLabel), ...props });
}

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
export function TestDatePicker(props) {
  return createElement('View', { testID: 'date-picker', ...props });
}

export function createTestCameraView(capturePhoto) {
  return function TestCameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return createElement('View', { testID: 'camera-view', ...props });
  };
}
