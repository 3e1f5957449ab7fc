import { useRef, useState } from 'react';
import { applyGesture, FITTED_TRANSFORM, measureTouches } from './zoomGeometry';

const TAP_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;
const MAXIMUM_TAP_DISTANCE = 12;
const MINIMUM_SWIPE_DISTANCE = 60;
const CENTER = { x: 0, y: 0 };

/** Returns `viewProps` that turn pinches, drags and double taps on a view into `transform`. */
export function useZoomGesture(onSwipe) {
  const [transform, setTransform] = useState(FITTED_TRANSFORM);
  const size = useRef({ width: 0, height: 0 });
  const gesture = useRef(null);
  const lastTapTime = useRef(-Infinity);
  const isZoomed = transform.scale > 1;

  function toggleZoom(point = CENTER) {
    const zoomIn = { from: point, to: point, factor: TAP_SCALE };
    setTransform(isZoomed ? FITTED_TRANSFORM : applyGesture(transform, zoomIn, size.current));
  }

  function getPoint({ pageX, pageY }, center = gesture.current.center) {
    return { x: pageX - center.x, y: pageY - center.y };
  }

  function startGesture({ nativeEvent }) {
    const center = {
      x: nativeEvent.pageX - nativeEvent.locationX + size.current.width / 2,
      y: nativeEvent.pageY - nativeEvent.locationY + size.current.height / 2,
    };
    const start = getPoint(nativeEvent, center);
    gesture.current = { center, start, previousPoints: [start], hasPinched: false };
    // Keeps a scroll view around this one from taking a drag of the zoomed content.
    return isZoomed;
  }

  function moveGesture({ nativeEvent }) {
    const points = Array.from(nativeEvent.touches, (touch) => getPoint(touch));
    const { previousPoints } = gesture.current;
    gesture.current.previousPoints = points;
    gesture.current.hasPinched ||= points.length > 1;
    // The midpoint jumps when a finger is added or lifted.
    if (points.length !== previousPoints.length) return;

    const from = measureTouches(previousPoints);
    const to = measureTouches(points);
    const factor = from.distance > 0 ? to.distance / from.distance : 1;
    setTransform((current) => applyGesture(current, { from, to, factor }, size.current));
  }

  function endGesture({ nativeEvent }) {
    const { start, hasPinched } = gesture.current;
    if (hasPinched) return;
    const end = getPoint(nativeEvent);
    if (Math.hypot(end.x - start.x, end.y - start.y) <= MAXIMUM_TAP_DISTANCE) {
      const isDoubleTap = nativeEvent.timestamp - lastTapTime.current <= DOUBLE_TAP_INTERVAL_MS;
      lastTapTime.current = isDoubleTap ? -Infinity : nativeEvent.timestamp;
      if (isDoubleTap) toggleZoom(end);
    } else if (!isZoomed && Math.abs(end.x - start.x) >= MINIMUM_SWIPE_DISTANCE) {
      onSwipe?.(Math.sign(start.x - end.x));
    }
  }

  const viewProps = {
    onLayout: ({ nativeEvent }) => {
      size.current = nativeEvent.layout;
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startGesture,
    onResponderMove: moveGesture,
    onResponderRelease: endGesture,
  };
  return { transform, isZoomed, toggleZoom, viewProps };
}
