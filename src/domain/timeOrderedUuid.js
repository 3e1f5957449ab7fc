/**
 * Turns `randomUuid` (version 4) into a version 7 UUID, which starts with `time` in milliseconds.
 * As primary keys, these keep a session's rows on a few neighbouring pages of each table. Random
 * keys would cost one page read or write per row.
 */
export function toTimeOrderedUuid(randomUuid, time) {
  const timeDigits = time.toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${randomUuid.slice(15)}`;
}
