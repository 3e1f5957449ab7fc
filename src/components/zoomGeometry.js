const MAXIMUM_SCALE = 4;

/** `x` and `y` are the offset of the content's centre from the centre of the view. */
export const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

/** Returns the midpoint of one or two `points`, and the distance between them. */
export function measureTouches([first, second = first]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * Scales `transform` by `factor`, and moves the content under the point `from` to the point `to`.
 * Points are relative to the centre of the view, and no edge of the content comes inside `size`.
 */
export function applyGesture(transform, { from, to, factor }, size) {
  const scale = clampValue(transform.scale * factor, 1, MAXIMUM_SCALE);
  const getOffset = (axis, length) => {
    const limit = (length * (scale - 1)) / 2;
    const offset = to[axis] - ((from[axis] - transform[axis]) * scale) / transform.scale;
    return limit === 0 ? 0 : clampValue(offset, -limit, limit);
  };
  return { scale, x: getOffset('x', size.width), y: getOffset('y', size.height) };
}
