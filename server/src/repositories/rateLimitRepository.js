import { queryRow } from '../database.js';

/** Counts one hit in a fixed window, and starts a new window if the previous one has ended. */
export function incrementHitCount(database, keyHash, windowMs) {
  return queryRow(
    database,
    `INSERT INTO rate_limits AS stored (key_hash, hit_count, expires_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key_hash) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING hit_count AS "totalHits", expires_at AS "resetTime"`,
    [keyHash, windowMs],
  );
}

export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE expires_at <= now()');
}
