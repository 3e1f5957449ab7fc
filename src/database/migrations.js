// The SQL must run on SQLite 3.18, the system version of Android 8. Synced tables and columns have
// the names of the wire format. There are no foreign keys, because a pull can deliver a child
// before its parent: reads join from the parent and filter `deleted = 0` at every level.

const SYNC_COLUMNS = `
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  isPending INTEGER NOT NULL DEFAULT 0,
  rejectionCode TEXT`;

// The partial indexes hold only the rows that sync must visit, whatever the size of the table.
function createSyncedTable(name, columns) {
  return [
    `CREATE TABLE ${name} (${columns}, ${SYNC_COLUMNS}) WITHOUT ROWID`,
    `CREATE INDEX ${name}_pending ON ${name} (isPending) WHERE isPending = 1`,
    `CREATE INDEX ${name}_deleted ON ${name} (deleted) WHERE deleted = 1`,
  ];
}

const INITIAL_SCHEMA = [
  ...createSyncedTable(
    'Farm',
    `id TEXT PRIMARY KEY,
     ownerId TEXT NOT NULL,
     name TEXT NOT NULL,
     location TEXT,
     notes TEXT,
     accessStatus TEXT NOT NULL DEFAULT 'active',
     isSynced INTEGER NOT NULL DEFAULT 0,
     isPushStarted INTEGER NOT NULL DEFAULT 0,
     pullCursor INTEGER NOT NULL DEFAULT 0`,
  ),

  `CREATE TABLE FarmMember (
     farmId TEXT NOT NULL,
     userId TEXT NOT NULL,
     name TEXT,
     email TEXT,
     organisation TEXT,
     role TEXT,
     PRIMARY KEY (farmId, userId)
   ) WITHOUT ROWID`,

  ...createSyncedTable(
    'Session',
    `id TEXT PRIMARY KEY,
     farmId TEXT NOT NULL,
     authorId TEXT,
     batchId TEXT NOT NULL,
     context TEXT NOT NULL,
     date TEXT NOT NULL,
     organs TEXT NOT NULL,
     lungMethod TEXT,
     status TEXT NOT NULL`,
  ),
  'CREATE INDEX Session_date ON Session (date, updatedAt)',
  'CREATE INDEX Session_farm ON Session (farmId, deleted, date, updatedAt)',

  ...createSyncedTable('SessionConclusion', 'sessionId TEXT PRIMARY KEY, text TEXT'),

  ...createSyncedTable(
    'PigRecord',
    `id TEXT PRIMARY KEY,
     sessionId TEXT NOT NULL,
     pigNo INTEGER NOT NULL,
     notes TEXT,
     mergedIntoId TEXT`,
  ),
  'CREATE INDEX PigRecord_session ON PigRecord (sessionId, deleted, pigNo)',

  // The lobes, total and percentAffected are all null when the lobes are not assessable.
  ...createSyncedTable(
    'LungScore',
    `pigId TEXT PRIMARY KEY,
     method TEXT NOT NULL,
     cranialLeft INTEGER,
     cranialRight INTEGER,
     middleLeft INTEGER,
     middleRight INTEGER,
     caudalLeft INTEGER,
     caudalRight INTEGER,
     accessory INTEGER,
     pleurisy INTEGER NOT NULL,
     scar INTEGER NOT NULL,
     total REAL,
     percentAffected REAL`,
  ),

  ...createSyncedTable(
    'IntestineScore',
    `pigId TEXT PRIMARY KEY,
     ileitisGrade INTEGER NOT NULL,
     segment TEXT NOT NULL`,
  ),

  ...createSyncedTable(
    'HeartScore',
    `pigId TEXT PRIMARY KEY,
     pericarditis INTEGER NOT NULL,
     myocarditis INTEGER NOT NULL,
     other INTEGER NOT NULL,
     otherNote TEXT,
     severity INTEGER NOT NULL`,
  ),

  ...createSyncedTable(
    'LiverScore',
    `pigId TEXT PRIMARY KEY,
     milkSpotBand TEXT NOT NULL,
     discoloration INTEGER NOT NULL,
     abscess INTEGER NOT NULL`,
  ),

  ...createSyncedTable(
    'Photo',
    `id TEXT PRIMARY KEY,
     pigId TEXT NOT NULL,
     organ TEXT NOT NULL,
     remoteKey TEXT,
     takenAt TEXT NOT NULL`,
  ),
  'CREATE INDEX Photo_pig ON Photo (pigId, deleted)',

  // One row per photo whose file is on this phone. uploadState is pending, failed or uploaded,
  // and purged between the removal of the Photo row and the removal of the file.
  `CREATE TABLE PhotoFile (
     photoId TEXT PRIMARY KEY,
     localUri TEXT NOT NULL,
     uploadState TEXT NOT NULL,
     failureCount INTEGER NOT NULL DEFAULT 0
   )`,
  'CREATE INDEX PhotoFile_uploadState ON PhotoFile (uploadState)',
  'CREATE INDEX PhotoFile_localUri ON PhotoFile (localUri)',

  // A save replaces the session's row, so the highest rowid is the session scored last.
  `CREATE TABLE ScoringPosition (
     sessionId TEXT PRIMARY KEY,
     pigId TEXT NOT NULL,
     pigNo INTEGER NOT NULL,
     skippedOrgans TEXT NOT NULL
   )`,

  // A single row. clockOffset is the server's time minus the device's time, in milliseconds.
  // lastDeletionAt is the highest updatedAt of the server's tombstones that this phone has seen.
  'CREATE TABLE ServerState (epoch TEXT, clockOffset INTEGER, lastDeletionAt INTEGER)',
  'INSERT INTO ServerState (epoch, clockOffset, lastDeletionAt) VALUES (NULL, 0, 0)',
];

/** The statements of each schema version, in order. `PRAGMA user_version` counts those applied. */
export const MIGRATIONS = [INITIAL_SCHEMA];
