// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Check that the server reaches its database
     * @description Errors: 503 `database_unavailable`.
     */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create an account and sign in
     * @description Errors: 409 `email_taken`, 429 `rate_limited`.
     */
    post: operations['register'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign in
     * @description Errors: 401 `invalid_credentials` (also for an unknown address), 429 `rate_limited`.
     */
    post: operations['login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke the bearer token of this request */
    post: operations['logout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send a password reset code
     * @description The e-mail holds a single-use code, valid for 30 minutes, and the link
     *     `pluckscore://reset-password?code=...`. A new code replaces the previous one.
     *
     *     Errors: 429 `rate_limited`, 503 `mail_unavailable`.
     */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Set a new password with a reset code, and sign in
     * @description Errors: 422 `invalid_code`, 429 `rate_limited`.
     */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the profile */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /**
     * Delete the account with its farms, sessions and photos
     * @description Errors: 403 `wrong_password`, 422 `shared_sessions_choice_required`, 429 `rate_limited`.
     */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    /**
     * Change the profile
     * @description `password` is required when `email` differs from the stored address.
     *
     *     Errors: 403 `wrong_password`, 409 `email_taken`, 422 `password_required`, 429 `rate_limited`.
     */
    patch: operations['updateAccount'];
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /**
     * Change the password
     * @description Errors: 403 `wrong_password`, 429 `rate_limited`.
     */
    put: operations['changePassword'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/deletion-preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count what deleting the account would remove */
    get: operations['getAccountDeletionPreview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/farms/{farmId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Delete a farm that has no sessions (owner only)
     * @description Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `farm_has_sessions` or `farm_deleted`.
     */
    delete: operations['deleteFarm'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/farms/{farmId}/owner': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    get?: never;
    /**
     * Make another member the owner (owner only)
     * @description Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `member_not_found`, 409 `farm_deleted`.
     */
    put: operations['transferOwnership'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/farms/{farmId}/members/{userId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
        userId: components['parameters']['UserId'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Remove a member (owner only), or leave the farm (the caller's own userId)
     * @description Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `member_not_found`,
     *     409 `owner_cannot_leave` or `farm_deleted`.
     */
    delete: operations['removeMember'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/farms/{farmId}/invites': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    /**
     * List pending invitations (owner only)
     * @description Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `farm_deleted`.
     */
    get: operations['listInvites'];
    put?: never;
    /**
     * Send an invitation by e-mail (owner only)
     * @description The e-mail holds a single-use code, valid for 7 days, and the link `pluckscore://join?code=...`.
     *     A new invitation replaces an earlier one to the same address.
     *
     *     Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `already_member` or `farm_deleted`,
     *     422 `recipient_rejected`, 429 `rate_limited`, 503 `mail_unavailable` (nothing was sent or stored).
     */
    post: operations['createInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/farms/{farmId}/invites/{inviteId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
        inviteId: components['parameters']['InviteId'];
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Revoke a pending invitation (owner only)
     * @description Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `invite_not_found`, 409 `farm_deleted`.
     */
    delete: operations['revokeInvite'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Look up an invitation without using its code
     * @description Errors: 409 `already_member`, 422 `invalid_code`, 429 `rate_limited`.
     */
    post: operations['previewInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Join a farm with an invitation code
     * @description Errors: 409 `already_member` (the code stays unused), 422 `invalid_code`, 429 `rate_limited`.
     */
    post: operations['acceptInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/pull': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get the farm list, or one page of the changed rows of a farm
     * @description `table=Farm` returns every farm that the caller is or was a member of. Any other `table` needs `farmId` and
     *     returns, from one snapshot, the rows with `since < syncVersion <= min(since + 2500, syncVersion of the farm)`.
     *
     *     Errors: 403 `not_member`, 404 `farm_not_found`, 409 `farm_deleted`.
     */
    get: operations['pullChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/push': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Write the changed rows of one farm in one transaction
     * @description The body may be sent with `Content-Encoding: gzip`. Limits: 2,500 rows, and 5 MB after decompression.
     *     An unknown farm is created if the push holds its Farm row and `ownerId` is the caller.
     *
     *     Errors: 403 `not_member`, 404 `farm_not_found`, 409 `farm_deleted`, 413 `payload_too_large` or `too_many_rows`.
     */
    post: operations['pushChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/photos/{photoId}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        photoId: components['parameters']['PhotoId'];
      };
      cookie?: never;
    };
    /**
     * Download a photo (members only)
     * @description Errors: 403 `not_member`, 404 `photo_not_found` (row unknown or deleted, or file not uploaded).
     */
    get: operations['downloadPhoto'];
    /**
     * Upload the file of an accepted Photo row
     * @description Limits: 10 MB and 50 megapixels.
     *
     *     Errors: 403 `not_member`, 404 `photo_not_found` (row unknown or deleted), 413 `payload_too_large`,
     *     422 `invalid_photo` or `photo_too_many_pixels`.
     */
    put: operations['uploadPhoto'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ref-images': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the reference images that changed after a catalogue version */
    get: operations['listReferenceImages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ref-images/files/{remoteKey}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        remoteKey: components['parameters']['RemoteKey'];
      };
      cookie?: never;
    };
    /**
     * Download a reference image
     * @description Errors: 404 `not_found`.
     */
    get: operations['downloadReferenceImage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    PersonName: string;
    Organisation: string;
    /** @description Stored trimmed and in lower case. */
    Email: string;
    Password: string;
    FarmName: string;
    FarmLocation: string;
    Notes: string;
    BatchId: string;
    PigNumber: number;
    /** @description 12 characters, shown as `ABCD-EFGH-JKMN`. Letter case, spaces and hyphens are ignored. */
    Code: string;
    CurrentPassword: string;
    /** @description A UUID in lower case. */
    Id: string;
    /**
     * Format: date-time
     * @description ISO 8601 in UTC with milliseconds.
     */
    Timestamp: string;
    /** Format: date */
    CalendarDate: string;
    SyncVersion: number;
    Count: number;
    /** @enum {string} */
    Organ: 'lung' | 'intestine' | 'heart' | 'liver';
    /** @enum {string} */
    LungMethod: 'LOBE7_0_4' | 'LOBE7_0_5' | 'LOBE_PERCENT';
    OptionalNotes: components['schemas']['Notes'] | null;
    /** @enum {string} */
    ErrorCode:
      | 'already_member'
      | 'database_unavailable'
      | 'email_taken'
      | 'farm_deleted'
      | 'farm_has_sessions'
      | 'farm_not_found'
      | 'internal_error'
      | 'invalid_code'
      | 'invalid_credentials'
      | 'invalid_photo'
      | 'invite_not_found'
      | 'mail_unavailable'
      | 'malformed_request'
      | 'member_not_found'
      | 'method_not_allowed'
      | 'not_found'
      | 'not_member'
      | 'not_owner'
      | 'owner_cannot_leave'
      | 'password_required'
      | 'payload_too_large'
      | 'photo_not_found'
      | 'photo_too_many_pixels'
      | 'rate_limited'
      | 'recipient_rejected'
      | 'shared_sessions_choice_required'
      | 'too_many_rows'
      | 'unauthenticated'
      | 'unsupported_media_type'
      | 'validation_failed'
      | 'wrong_password';
    Error: {
      code: components['schemas']['ErrorCode'];
      message: string;
    };
    Health: {
      /** @constant */
      status: 'ok';
    };
    User: {
      id: components['schemas']['Id'];
      email: components['schemas']['Email'];
      name: components['schemas']['PersonName'];
      organisation: components['schemas']['Organisation'];
      defaultLungMethod: components['schemas']['LungMethod'];
      createdAt: components['schemas']['Timestamp'];
    };
    Authentication: {
      token: string;
      user: components['schemas']['User'];
    };
    RegisterRequest: {
      name: components['schemas']['PersonName'];
      email: components['schemas']['Email'];
      password: components['schemas']['Password'];
      organisation: components['schemas']['Organisation'];
    };
    LoginRequest: {
      email: components['schemas']['Email'];
      password: components['schemas']['CurrentPassword'];
    };
    EmailRequest: {
      email: components['schemas']['Email'];
    };
    CodeRequest: {
      code: components['schemas']['Code'];
    };
    ConfirmPasswordResetRequest: {
      code: components['schemas']['Code'];
      password: components['schemas']['Password'];
    };
    ChangePasswordRequest: {
      currentPassword: components['schemas']['CurrentPassword'];
      newPassword: components['schemas']['Password'];
    };
    UpdateAccountRequest: {
      name?: components['schemas']['PersonName'];
      organisation?: components['schemas']['Organisation'];
      email?: components['schemas']['Email'];
      defaultLungMethod?: components['schemas']['LungMethod'];
      password?: components['schemas']['CurrentPassword'];
    };
    DeleteAccountRequest: {
      password: components['schemas']['CurrentPassword'];
      /**
       * @description Required if the user authored sessions on farms that others own. `true` keeps those sessions
       *     without an author; `false` deletes them with all their pigs and photos.
       */
      anonymizeSharedSessions?: boolean;
    };
    AccountDeletionPreview: {
      /** @description Farms that the user owns. */
      farmCount: components['schemas']['Count'];
      /** @description Sessions on those farms. */
      sessionCount: components['schemas']['Count'];
      /** @description Photos on those farms. */
      photoCount: components['schemas']['Count'];
      /** @description Sessions that the user authored on farms that others own. */
      sharedSessionCount: components['schemas']['Count'];
      /** @description Owned farms that have other members, each with those members. */
      sharedFarms: {
        id: components['schemas']['Id'];
        name: components['schemas']['FarmName'];
        members: components['schemas']['Member'][];
      }[];
    };
    /** @description A `former` member is listed only as the author of a session, with null `email` and `organisation`. */
    Member: {
      userId: components['schemas']['Id'];
      name: components['schemas']['PersonName'];
      email: string | null;
      organisation: string | null;
      /** @enum {string} */
      role: 'owner' | 'member' | 'former';
    };
    TransferOwnershipRequest: {
      userId: components['schemas']['Id'];
    };
    Invite: {
      id: components['schemas']['Id'];
      email: components['schemas']['Email'];
      createdAt: components['schemas']['Timestamp'];
      expiresAt: components['schemas']['Timestamp'];
    };
    InviteList: {
      invites: components['schemas']['Invite'][];
    };
    InvitePreview: {
      farmId: components['schemas']['Id'];
      farmName: components['schemas']['FarmName'];
      ownerName: components['schemas']['PersonName'];
    };
    /** @description A push never deletes a farm and never changes `ownerId`. */
    Farm: {
      id: components['schemas']['Id'];
      ownerId: components['schemas']['Id'];
      name: components['schemas']['FarmName'];
      location?: components['schemas']['FarmLocation'] | null;
      notes?: components['schemas']['OptionalNotes'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted?: false;
    };
    /**
     * @description A deleted session keeps its fields, because the server restores it as a draft while it has a live pig.
     *     `authorId` never changes through a push. It is null if the author deleted the account, or was not a
     *     member when the session first reached the server.
     */
    Session: {
      id: components['schemas']['Id'];
      farmId: components['schemas']['Id'];
      authorId: components['schemas']['Id'] | null;
      batchId: components['schemas']['BatchId'];
      /** @enum {string} */
      context: 'slaughter' | 'postmortem' | 'farm';
      date: components['schemas']['CalendarDate'];
      organs: components['schemas']['Organ'][];
      lungMethod?: components['schemas']['LungMethod'] | null;
      /** @enum {string} */
      status: 'draft' | 'completed';
      updatedAt: components['schemas']['Timestamp'];
      deleted: boolean;
    };
    SessionConclusion: {
      sessionId: components['schemas']['Id'];
      text: components['schemas']['Notes'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    SessionConclusionTombstone: {
      sessionId: components['schemas']['Id'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: true;
    };
    PigRecord: {
      id: components['schemas']['Id'];
      sessionId: components['schemas']['Id'];
      pigNo: components['schemas']['PigNumber'];
      notes?: components['schemas']['OptionalNotes'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    /** @description Wins over every edit, whatever its `updatedAt`, and deletes the scores and photos of the pig. */
    PigRecordTombstone: {
      id: components['schemas']['Id'];
      sessionId: components['schemas']['Id'];
      /**
       * @description The pig that receives this pig's scores, photos and notes, including those that arrive later.
       *     Of two scores of one organ the later wins, but a score cleared before the merge never does.
       */
      mergedIntoId?: components['schemas']['Id'] | null;
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: true;
    };
    LobeValue: number;
    Lobes: {
      cranialLeft: components['schemas']['LobeValue'];
      cranialRight: components['schemas']['LobeValue'];
      middleLeft: components['schemas']['LobeValue'];
      middleRight: components['schemas']['LobeValue'];
      caudalLeft: components['schemas']['LobeValue'];
      caudalRight: components['schemas']['LobeValue'];
      accessory: components['schemas']['LobeValue'];
    };
    /** @description `lobes`, `total` and `percentAffected` are null when the lobes are not assessable. */
    LungScore: {
      pigId: components['schemas']['Id'];
      method: components['schemas']['LungMethod'];
      lobes: components['schemas']['Lobes'] | null;
      pleurisy: number;
      scar: boolean;
      total: number | null;
      percentAffected: number | null;
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    IntestineScore: {
      pigId: components['schemas']['Id'];
      ileitisGrade: number;
      /** @enum {string} */
      segment: 'ileum' | 'jejunum' | 'colon' | 'none';
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    HeartScore: {
      pigId: components['schemas']['Id'];
      pericarditis: boolean;
      myocarditis: boolean;
      other: boolean;
      otherNote?: components['schemas']['OptionalNotes'];
      severity: number;
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    LiverScore: {
      pigId: components['schemas']['Id'];
      /** @enum {string} */
      milkSpotBand: 'none' | 'low' | 'high';
      discoloration: boolean;
      abscess: boolean;
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    ScoreTombstone: {
      pigId: components['schemas']['Id'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: true;
    };
    Photo: {
      id: components['schemas']['Id'];
      pigId: components['schemas']['Id'];
      organ: components['schemas']['Organ'];
      takenAt: components['schemas']['Timestamp'];
      /** @description Null until the server has the file. An upload sets it and leaves `updatedAt` unchanged. */
      remoteKey?: string | null;
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: false;
    };
    PhotoTombstone: {
      id: components['schemas']['Id'];
      pigId: components['schemas']['Id'];
      updatedAt: components['schemas']['Timestamp'];
      /** @constant */
      deleted: true;
    };
    PhotoUpload: {
      remoteKey: string;
    };
    FarmRows: components['schemas']['Farm'][];
    SessionRows: components['schemas']['Session'][];
    SessionConclusionRows: (
      | components['schemas']['SessionConclusion']
      | components['schemas']['SessionConclusionTombstone']
    )[];
    PigRecordRows: (
      components['schemas']['PigRecord'] | components['schemas']['PigRecordTombstone']
    )[];
    LungScoreRows: (components['schemas']['LungScore'] | components['schemas']['ScoreTombstone'])[];
    IntestineScoreRows: (
      components['schemas']['IntestineScore'] | components['schemas']['ScoreTombstone']
    )[];
    HeartScoreRows: (
      components['schemas']['HeartScore'] | components['schemas']['ScoreTombstone']
    )[];
    LiverScoreRows: (
      components['schemas']['LiverScore'] | components['schemas']['ScoreTombstone']
    )[];
    PhotoRows: (components['schemas']['Photo'] | components['schemas']['PhotoTombstone'])[];
    PullResponse: components['schemas']['FarmList'] | components['schemas']['PullPage'];
    /** @description Changes when the database was restored from a backup. Phones then reset their cursors and resend their rows. */
    Epoch: string;
    FarmList: {
      epoch: components['schemas']['Epoch'];
      serverTime: components['schemas']['Timestamp'];
      farms: (components['schemas']['ActiveFarm'] | components['schemas']['InaccessibleFarm'])[];
    };
    ActiveFarm: components['schemas']['Farm'] & {
      /** @constant */
      accessStatus: 'active';
      syncVersion: components['schemas']['SyncVersion'];
      members: components['schemas']['Member'][];
    };
    InaccessibleFarm: {
      id: components['schemas']['Id'];
      /** @enum {string} */
      accessStatus: 'not_member' | 'farm_deleted';
    };
    PullPage: {
      epoch: components['schemas']['Epoch'];
      /** @description One array, possibly empty, for each requested table. */
      tables: {
        Session?: components['schemas']['SessionRows'];
        SessionConclusion?: components['schemas']['SessionConclusionRows'];
        PigRecord?: components['schemas']['PigRecordRows'];
        LungScore?: components['schemas']['LungScoreRows'];
        IntestineScore?: components['schemas']['IntestineScoreRows'];
        HeartScore?: components['schemas']['HeartScoreRows'];
        LiverScore?: components['schemas']['LiverScoreRows'];
        Photo?: components['schemas']['PhotoRows'];
      };
      cursor: components['schemas']['SyncVersion'];
      hasMore: boolean;
    };
    /** @description Each row is validated separately against the schema of its table, so an invalid row never blocks the rest. */
    UnvalidatedRows: unknown[];
    PushRequest: {
      farmId: components['schemas']['Id'];
      tables: {
        Farm?: components['schemas']['UnvalidatedRows'];
        Session?: components['schemas']['UnvalidatedRows'];
        SessionConclusion?: components['schemas']['UnvalidatedRows'];
        PigRecord?: components['schemas']['UnvalidatedRows'];
        LungScore?: components['schemas']['UnvalidatedRows'];
        IntestineScore?: components['schemas']['UnvalidatedRows'];
        HeartScore?: components['schemas']['UnvalidatedRows'];
        LiverScore?: components['schemas']['UnvalidatedRows'];
        Photo?: components['schemas']['UnvalidatedRows'];
      };
    };
    /**
     * @description - `invalid_row`: the row does not match the schema of its table.
     *     - `parent_missing`: the farm, session or pig of a live row is not on the server.
     *     - `timestamp_in_future`: `updatedAt` is more than 60 s ahead of the server.
     *     - `wrong_farm`: the row or its parent belongs to another farm.
     * @enum {string}
     */
    RejectionCode: 'invalid_row' | 'parent_missing' | 'timestamp_in_future' | 'wrong_farm';
    /** @description The id of a score row is its `pigId`, and that of a SessionConclusion its `sessionId`. */
    TableResult: {
      accepted: components['schemas']['Id'][];
      /** @description The server's own row or tombstone, for each pushed row that it did not keep. */
      superseded: {
        [key: string]: unknown;
      }[];
      rejected: {
        id: string | null;
        code: components['schemas']['RejectionCode'];
      }[];
    };
    /**
     * @description A phone whose cursor equals `previousSyncVersion` may set it to `syncVersion` without a pull,
     *     unless `hasServerChanges` is true.
     */
    PushResponse: {
      /** @description One entry for each table of the request. */
      results: {
        [key: string]: components['schemas']['TableResult'];
      };
      previousSyncVersion: components['schemas']['SyncVersion'];
      syncVersion: components['schemas']['SyncVersion'];
      /**
       * @description The push stored something other than what it sent: cleaned text, a different `authorId` or
       *     `remoteKey`, a restored session, or tombstones for the children of a deleted row.
       */
      hasServerChanges: boolean;
    };
    LocalizedText: {
      en: string;
      es: string;
      de: string;
    };
    ReferenceImage: {
      id: string;
      organ: components['schemas']['Organ'];
      /** @enum {string} */
      condition:
        | 'pneumonia'
        | 'lobe'
        | 'pleurisy'
        | 'aspiration'
        | 'lobeAspiration'
        | 'ileitis'
        | 'normalHeart'
        | 'pericarditis'
        | 'myocarditis'
        | 'otherHeart'
        | 'milkSpots'
        | 'discoloration'
        | 'abscess';
      label: components['schemas']['LocalizedText'];
      /** @description The true score of the condition under any lung method, such as `35%` or `2`. */
      score: string;
      caption: components['schemas']['LocalizedText'];
      /** @description What the image shows. docs/catalogue.md lists the fields of each condition. */
      trueValues: {
        [key: string]: unknown;
      };
      /** @description Score buttons may show the image, and calibration never does. */
      isThumbnail: boolean;
      isIllustration: boolean;
      credit: string;
      remoteKey: string;
      /** @description The path of the file relative to the address of the API. */
      url: string;
      byteCount: components['schemas']['Count'];
      version: components['schemas']['Count'];
    };
    ReferenceImageChanges: {
      /** @description Changes when the server is restored from a backup. List again from version 0. */
      epoch: string;
      version: components['schemas']['Count'];
      images: components['schemas']['ReferenceImage'][];
      removedIds: string[];
    };
  };
  responses: {
    /** @description The request was refused and changed nothing. A 429 carries `Retry-After` in seconds. */
    ClientError: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description The server, its database or its mail server failed. */
    ServerError: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
  };
  parameters: {
    FarmId: components['schemas']['Id'];
    UserId: components['schemas']['Id'];
    InviteId: components['schemas']['Id'];
    PhotoId: components['schemas']['Id'];
    RemoteKey: string;
    /** @description Identifies the installation. The log holds only a digest of it. */
    DeviceId: string;
    AppVersion: string;
    /** @description Selects the language of the e-mail from `en` (default), `es` and `de`. */
    AcceptLanguage: string;
    /** @description `Farm` alone, or a comma-separated list of the other tables. */
    Table: string;
    /** @description Required unless `table` is `Farm`. */
    PullFarmId: components['schemas']['Id'];
    /** @description The `cursor` of the previous page. Default 0. */
    Since: components['schemas']['SyncVersion'];
    /** @description The `version` of the previous response. Default 0. */
    SinceVersion: number;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The server is ready. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  register: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegisterRequest'];
      };
    };
    responses: {
      /** @description The new user and a bearer token. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Authentication'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  login: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description The user and a new bearer token. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Authentication'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  logout: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The token is revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the language of the e-mail from `en` (default), `es` and `de`. */
        'Accept-Language'?: components['parameters']['AcceptLanguage'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      /** @description The same answer for registered and unknown addresses. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConfirmPasswordResetRequest'];
      };
    };
    responses: {
      /** @description The user and a new bearer token. All earlier tokens are revoked. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Authentication'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The signed-in user. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeleteAccountRequest'];
      };
    };
    responses: {
      /** @description The account is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  updateAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAccountRequest'];
      };
    };
    responses: {
      /** @description The updated user. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangePasswordRequest'];
      };
    };
    responses: {
      /** @description The password is changed. Every token except that of this request is revoked. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  getAccountDeletionPreview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The counts, and the members who would lose a farm. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountDeletionPreview'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  deleteFarm: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The farm is deleted. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  transferOwnership: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransferOwnershipRequest'];
      };
    };
    responses: {
      /** @description The caller is now an ordinary member. Pending invitations stay valid. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  removeMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
        userId: components['parameters']['UserId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The membership has ended. The sessions of that user stay on the farm. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  listInvites: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Invitations that are unused and not expired, oldest first. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InviteList'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  createInvite: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the language of the e-mail from `en` (default), `es` and `de`. */
        'Accept-Language'?: components['parameters']['AcceptLanguage'];
      };
      path: {
        farmId: components['parameters']['FarmId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      /** @description The mail server accepted the invitation. */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Invite'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  revokeInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        farmId: components['parameters']['FarmId'];
        inviteId: components['parameters']['InviteId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The code no longer works. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  previewInvite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description The farm that the code gives access to. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvitePreview'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  acceptInvite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequest'];
      };
    };
    responses: {
      /** @description The caller is now a member. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InvitePreview'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  pullChanges: {
    parameters: {
      query: {
        /** @description `Farm` alone, or a comma-separated list of the other tables. */
        table: components['parameters']['Table'];
        /** @description Required unless `table` is `Farm`. */
        farmId?: components['parameters']['PullFarmId'];
        /** @description The `cursor` of the previous page. Default 0. */
        since?: components['parameters']['Since'];
      };
      header?: {
        /** @description Identifies the installation. The log holds only a digest of it. */
        'X-Device-Id'?: components['parameters']['DeviceId'];
        'X-App-Version'?: components['parameters']['AppVersion'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description A FarmList for `table=Farm`, otherwise a PullPage. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullResponse'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  pushChanges: {
    parameters: {
      query?: never;
      header?: {
        /** @description Identifies the installation. The log holds only a digest of it. */
        'X-Device-Id'?: components['parameters']['DeviceId'];
        'X-App-Version'?: components['parameters']['AppVersion'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushRequest'];
      };
    };
    responses: {
      /** @description The outcome of each row. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  downloadPhoto: {
    parameters: {
      query?: never;
      header?: {
        /** @description Identifies the installation. The log holds only a digest of it. */
        'X-Device-Id'?: components['parameters']['DeviceId'];
        'X-App-Version'?: components['parameters']['AppVersion'];
      };
      path: {
        photoId: components['parameters']['PhotoId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The JPEG file. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': unknown;
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  uploadPhoto: {
    parameters: {
      query?: never;
      header?: {
        /** @description Identifies the installation. The log holds only a digest of it. */
        'X-Device-Id'?: components['parameters']['DeviceId'];
        'X-App-Version'?: components['parameters']['AppVersion'];
      };
      path: {
        photoId: components['parameters']['PhotoId'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'image/jpeg': unknown;
      };
    };
    responses: {
      /** @description The file is stored, without its metadata. A repeated upload changes nothing. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PhotoUpload'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  listReferenceImages: {
    parameters: {
      query?: {
        /** @description The `version` of the previous response. Default 0. */
        sinceVersion?: components['parameters']['SinceVersion'];
      };
      header?: {
        /** @description Identifies the installation. The log holds only a digest of it. */
        'X-Device-Id'?: components['parameters']['DeviceId'];
        'X-App-Version'?: components['parameters']['AppVersion'];
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Added and replaced images, and the ids of removed ones. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReferenceImageChanges'];
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
  downloadReferenceImage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        remoteKey: components['parameters']['RemoteKey'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The image. The content of a remoteKey never changes, so it may be cached forever. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/webp': unknown;
        };
      };
      '4XX': components['responses']['ClientError'];
      '5XX': components['responses']['ServerError'];
    };
  };
}
