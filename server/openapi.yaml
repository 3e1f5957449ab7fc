openapi: 3.1.0
info:
  title: PluckScore API
  version: 1.0.0
  description: |
    Accounts, teams, sync and photo storage for the PluckScore app.

    Every error is `{ code, message }`. Besides the errors that an operation lists, any operation can answer
    400 `malformed_request`, 401 `unauthenticated`, 413 `payload_too_large`, 415 `unsupported_media_type`,
    422 `validation_failed` and 500 `internal_error`.
servers:
  - url: /
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Operations]
      summary: Check that the server reaches its database
      description: |
        Errors: 503 `database_unavailable`.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/register:
    post:
      operationId: register
      tags: [Authentication]
      summary: Create an account and sign in
      description: |
        Errors: 409 `email_taken`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '201':
          description: The new user and a bearer token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/login:
    post:
      operationId: login
      tags: [Authentication]
      summary: Sign in
      description: |
        Errors: 401 `invalid_credentials` (also for an unknown address), 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: The user and a new bearer token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/logout:
    post:
      operationId: logout
      tags: [Authentication]
      summary: Revoke the bearer token of this request
      responses:
        '204':
          description: The token is revoked.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [Authentication]
      summary: Send a password reset code
      description: |
        The e-mail holds a single-use code, valid for 30 minutes, and the link
        `pluckscore://reset-password?code=...`. A new code replaces the previous one.

        Errors: 429 `rate_limited`, 503 `mail_unavailable`.
      security: []
      parameters:
        - $ref: '#/components/parameters/AcceptLanguage'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204':
          description: The same answer for registered and unknown addresses.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [Authentication]
      summary: Set a new password with a reset code, and sign in
      description: |
        Errors: 422 `invalid_code`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmPasswordResetRequest' }
      responses:
        '200':
          description: The user and a new bearer token. All earlier tokens are revoked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account:
    get:
      operationId: getAccount
      tags: [Account]
      summary: Get the profile
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    patch:
      operationId: updateAccount
      tags: [Account]
      summary: Change the profile
      description: |
        `password` is required when `email` differs from the stored address.

        Errors: 403 `wrong_password`, 409 `email_taken`, 422 `password_required`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateAccountRequest' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    delete:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the account with its farms, sessions and photos
      description: |
        Errors: 403 `wrong_password`, 422 `shared_sessions_choice_required`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204':
          description: The account is deleted.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/password:
    put:
      operationId: changePassword
      tags: [Account]
      summary: Change the password
      description: |
        Errors: 403 `wrong_password`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: The password is changed. Every token except that of this request is revoked.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /account/deletion-preview:
    get:
      operationId: getAccountDeletionPreview
      tags: [Account]
      summary: Count what deleting the account would remove
      responses:
        '200':
          description: The counts, and the members who would lose a farm.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountDeletionPreview' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /farms/{farmId}:
    parameters:
      - $ref: '#/components/parameters/FarmId'
    delete:
      operationId: deleteFarm
      tags: [Farms]
      summary: Delete a farm that has no sessions (owner only)
      description: |
        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `farm_has_sessions` or `farm_deleted`.
      responses:
        '204':
          description: The farm is deleted.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /farms/{farmId}/owner:
    parameters:
      - $ref: '#/components/parameters/FarmId'
    put:
      operationId: transferOwnership
      tags: [Farms]
      summary: Make another member the owner (owner only)
      description: |
        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `member_not_found`, 409 `farm_deleted`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferOwnershipRequest' }
      responses:
        '204':
          description: The caller is now an ordinary member. Pending invitations stay valid.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /farms/{farmId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/FarmId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeMember
      tags: [Farms]
      summary: Remove a member (owner only), or leave the farm (the caller's own userId)
      description: |
        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `member_not_found`,
        409 `owner_cannot_leave` or `farm_deleted`.
      responses:
        '204':
          description: The membership has ended. The sessions of that user stay on the farm.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /farms/{farmId}/invites:
    parameters:
      - $ref: '#/components/parameters/FarmId'
    get:
      operationId: listInvites
      tags: [Invitations]
      summary: List pending invitations (owner only)
      description: |
        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `farm_deleted`.
      responses:
        '200':
          description: Invitations that are unused and not expired, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InviteList' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    post:
      operationId: createInvite
      tags: [Invitations]
      summary: Send an invitation by e-mail (owner only)
      description: |
        The e-mail holds a single-use code, valid for 7 days, and the link `pluckscore://join?code=...`.
        A new invitation replaces an earlier one to the same address.

        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found`, 409 `already_member` or `farm_deleted`,
        422 `recipient_rejected`, 429 `rate_limited`, 503 `mail_unavailable` (nothing was sent or stored).
      parameters:
        - $ref: '#/components/parameters/AcceptLanguage'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '201':
          description: The mail server accepted the invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /farms/{farmId}/invites/{inviteId}:
    parameters:
      - $ref: '#/components/parameters/FarmId'
      - $ref: '#/components/parameters/InviteId'
    delete:
      operationId: revokeInvite
      tags: [Invitations]
      summary: Revoke a pending invitation (owner only)
      description: |
        Errors: 403 `not_member` or `not_owner`, 404 `farm_not_found` or `invite_not_found`, 409 `farm_deleted`.
      responses:
        '204':
          description: The code no longer works.
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /invites/preview:
    post:
      operationId: previewInvite
      tags: [Invitations]
      summary: Look up an invitation without using its code
      description: |
        Errors: 409 `already_member`, 422 `invalid_code`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: The farm that the code gives access to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /invites/accept:
    post:
      operationId: acceptInvite
      tags: [Invitations]
      summary: Join a farm with an invitation code
      description: |
        Errors: 409 `already_member` (the code stays unused), 422 `invalid_code`, 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: The caller is now a member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /sync/pull:
    get:
      operationId: pullChanges
      tags: [Sync]
      summary: Get the farm list, or one page of the changed rows of a farm
      description: |
        `table=Farm` returns every farm that the caller is or was a member of. Any other `table` needs `farmId` and
        returns, from one snapshot, the rows with `since < syncVersion <= min(since + 2500, syncVersion of the farm)`.

        Errors: 403 `not_member`, 404 `farm_not_found`, 409 `farm_deleted`.
      parameters:
        - $ref: '#/components/parameters/Table'
        - $ref: '#/components/parameters/PullFarmId'
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/DeviceId'
        - $ref: '#/components/parameters/AppVersion'
      responses:
        '200':
          description: A FarmList for `table=Farm`, otherwise a PullPage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /sync/push:
    post:
      operationId: pushChanges
      tags: [Sync]
      summary: Write the changed rows of one farm in one transaction
      description: |
        The body may be sent with `Content-Encoding: gzip`. Limits: 2,500 rows, and 5 MB after decompression.
        An unknown farm is created if the push holds its Farm row and `ownerId` is the caller.

        Errors: 403 `not_member`, 404 `farm_not_found`, 409 `farm_deleted`, 413 `payload_too_large` or `too_many_rows`.
      parameters:
        - $ref: '#/components/parameters/DeviceId'
        - $ref: '#/components/parameters/AppVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The outcome of each row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    put:
      operationId: uploadPhoto
      tags: [Photos]
      summary: Upload the file of an accepted Photo row
      description: |
        Limits: 10 MB and 50 megapixels.

        Errors: 403 `not_member`, 404 `photo_not_found` (row unknown or deleted), 413 `payload_too_large`,
        422 `invalid_photo` or `photo_too_many_pixels`.
      parameters:
        - $ref: '#/components/parameters/DeviceId'
        - $ref: '#/components/parameters/AppVersion'
      requestBody:
        required: true
        content:
          image/jpeg: {}
      responses:
        '200':
          description: The file is stored, without its metadata. A repeated upload changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoUpload' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
    get:
      operationId: downloadPhoto
      tags: [Photos]
      summary: Download a photo (members only)
      description: |
        Errors: 403 `not_member`, 404 `photo_not_found` (row unknown or deleted, or file not uploaded).
      parameters:
        - $ref: '#/components/parameters/DeviceId'
        - $ref: '#/components/parameters/AppVersion'
      responses:
        '200':
          description: The JPEG file.
          content:
            image/jpeg: {}
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /ref-images:
    get:
      operationId: listReferenceImages
      tags: [Reference images]
      summary: List the reference images that changed after a catalogue version
      parameters:
        - $ref: '#/components/parameters/SinceVersion'
        - $ref: '#/components/parameters/DeviceId'
        - $ref: '#/components/parameters/AppVersion'
      responses:
        '200':
          description: Added and replaced images, and the ids of removed ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReferenceImageChanges' }
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }
  /ref-images/files/{remoteKey}:
    parameters:
      - $ref: '#/components/parameters/RemoteKey'
    get:
      operationId: downloadReferenceImage
      tags: [Reference images]
      summary: Download a reference image
      description: |
        Errors: 404 `not_found`.
      security: []
      responses:
        '200':
          description: The image. The content of a remoteKey never changes, so it may be cached forever.
          content:
            image/webp: {}
        4XX: { $ref: '#/components/responses/ClientError' }
        5XX: { $ref: '#/components/responses/ServerError' }

components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      description: An opaque token that expires after 180 days without use.

  responses:
    ClientError:
      description: The request was refused and changed nothing. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ServerError:
      description: The server, its database or its mail server failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  parameters:
    FarmId: { name: farmId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UserId: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    InviteId:
      { name: inviteId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PhotoId:
      { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    RemoteKey:
      name: remoteKey
      in: path
      required: true
      schema: { type: string, pattern: '^[a-z0-9][a-z0-9.-]{0,127}$' }
    DeviceId:
      name: X-Device-Id
      in: header
      description: Identifies the installation. The log holds only a digest of it.
      schema: { type: string, maxLength: 128 }
    AppVersion:
      name: X-App-Version
      in: header
      schema: { type: string, maxLength: 64 }
    AcceptLanguage:
      name: Accept-Language
      in: header
      description: Selects the language of the e-mail from `en` (default), `es` and `de`.
      schema: { type: string }
    Table:
      name: table
      in: query
      required: true
      allowReserved: true
      description: '`Farm` alone, or a comma-separated list of the other tables.'
      schema:
        type: string
        maxLength: 200
        pattern: '^(Farm|((Session|SessionConclusion|PigRecord|LungScore|IntestineScore|HeartScore|LiverScore|Photo)(,(?!$)|$))+)$'
    PullFarmId:
      name: farmId
      in: query
      description: Required unless `table` is `Farm`.
      schema: { $ref: '#/components/schemas/Id' }
    Since:
      name: since
      in: query
      description: The `cursor` of the previous page. Default 0.
      schema: { $ref: '#/components/schemas/SyncVersion' }
    SinceVersion:
      name: sinceVersion
      in: query
      description: The `version` of the previous response. Default 0.
      schema: { type: integer, minimum: 0, maximum: 2147483647 }

  schemas:
    # Input limits. The app generates the limits of its forms from these schemas.
    PersonName: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    Organisation: { type: string, maxLength: 120 }
    Email:
      type: string
      description: Stored trimmed and in lower case.
      minLength: 3
      maxLength: 254
      pattern: '^\s*[^\s@,;:<>()"]+@[^\s@,;:<>()".]+(\.[^\s@,;:<>()".]+)+\s*$'
    Password: { type: string, minLength: 8, maxLength: 128 }
    FarmName: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    FarmLocation: { type: string, maxLength: 200 }
    Notes: { type: string, maxLength: 4000 }
    BatchId: { type: string, minLength: 1, maxLength: 40, pattern: '\S' }
    PigNumber: { type: integer, minimum: 1, maximum: 9999 }
    Code:
      type: string
      description: 12 characters, shown as `ABCD-EFGH-JKMN`. Letter case, spaces and hyphens are ignored.
      minLength: 1
      maxLength: 64
    CurrentPassword: { type: string, minLength: 1, maxLength: 128 }

    # Scalars
    Id:
      type: string
      description: A UUID in lower case.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: ISO 8601 in UTC with milliseconds.
      format: date-time
      pattern: '^[12]\d{3}-\d{2}-\d{2}T\d{2}:\d{2}:[0-5]\d\.\d{3}Z$'
    CalendarDate: { type: string, format: date, pattern: '^[12]' }
    SyncVersion: { type: integer, minimum: 0, maximum: 9007199254740991 }
    Count: { type: integer, minimum: 0 }
    Organ: { type: string, enum: [lung, intestine, heart, liver] }
    LungMethod: { type: string, enum: [LOBE7_0_4, LOBE7_0_5, LOBE_PERCENT] }
    OptionalNotes:
      anyOf: [{ $ref: '#/components/schemas/Notes' }, { type: 'null' }]

    # Errors
    ErrorCode:
      type: string
      enum:
        - already_member
        - database_unavailable
        - email_taken
        - farm_deleted
        - farm_has_sessions
        - farm_not_found
        - internal_error
        - invalid_code
        - invalid_credentials
        - invalid_photo
        - invite_not_found
        - mail_unavailable
        - malformed_request
        - member_not_found
        - method_not_allowed
        - not_found
        - not_member
        - not_owner
        - owner_cannot_leave
        - password_required
        - payload_too_large
        - photo_not_found
        - photo_too_many_pixels
        - rate_limited
        - recipient_rejected
        - shared_sessions_choice_required
        - too_many_rows
        - unauthenticated
        - unsupported_media_type
        - validation_failed
        - wrong_password
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, const: ok }

    # Accounts
    User:
      type: object
      required: [id, email, name, organisation, defaultLungMethod, createdAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        name: { $ref: '#/components/schemas/PersonName' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        defaultLungMethod: { $ref: '#/components/schemas/LungMethod' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RegisterRequest:
      type: object
      required: [name, email, password, organisation]
      properties:
        name: { $ref: '#/components/schemas/PersonName' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        organisation: { $ref: '#/components/schemas/Organisation' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    CodeRequest:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
    ConfirmPasswordResetRequest:
      type: object
      required: [code, password]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        password: { $ref: '#/components/schemas/Password' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
        newPassword: { $ref: '#/components/schemas/Password' }
    UpdateAccountRequest:
      type: object
      properties:
        name: { $ref: '#/components/schemas/PersonName' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        email: { $ref: '#/components/schemas/Email' }
        defaultLungMethod: { $ref: '#/components/schemas/LungMethod' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/CurrentPassword' }
        anonymizeSharedSessions:
          type: boolean
          description: |
            Required if the user authored sessions on farms that others own. `true` keeps those sessions
            without an author; `false` deletes them with all their pigs and photos.
    AccountDeletionPreview:
      type: object
      required: [farmCount, sessionCount, photoCount, sharedSessionCount, sharedFarms]
      properties:
        farmCount: { description: Farms that the user owns., $ref: '#/components/schemas/Count' }
        sessionCount: { description: Sessions on those farms., $ref: '#/components/schemas/Count' }
        photoCount: { description: Photos on those farms., $ref: '#/components/schemas/Count' }
        sharedSessionCount:
          description: Sessions that the user authored on farms that others own.
          $ref: '#/components/schemas/Count'
        sharedFarms:
          type: array
          description: Owned farms that have other members, each with those members.
          items:
            type: object
            required: [id, name, members]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              name: { $ref: '#/components/schemas/FarmName' }
              members:
                type: array
                items: { $ref: '#/components/schemas/Member' }

    # Teams
    Member:
      type: object
      description: A `former` member is listed only as the author of a session, with null `email` and `organisation`.
      required: [userId, name, email, organisation, role]
      additionalProperties: false
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/PersonName' }
        email: { type: [string, 'null'] }
        organisation: { type: [string, 'null'] }
        role: { type: string, enum: [owner, member, former] }
    TransferOwnershipRequest:
      type: object
      required: [userId]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
    Invite:
      type: object
      required: [id, email, createdAt, expiresAt]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    InviteList:
      type: object
      required: [invites]
      properties:
        invites:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
    InvitePreview:
      type: object
      required: [farmId, farmName, ownerName]
      additionalProperties: false
      properties:
        farmId: { $ref: '#/components/schemas/Id' }
        farmName: { $ref: '#/components/schemas/FarmName' }
        ownerName: { $ref: '#/components/schemas/PersonName' }

    # Rows. A push ignores unknown fields and reads an omitted optional field as null.
    Farm:
      type: object
      description: A push never deletes a farm and never changes `ownerId`.
      required: [id, ownerId, name, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ownerId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/FarmName' }
        location:
          anyOf: [{ $ref: '#/components/schemas/FarmLocation' }, { type: 'null' }]
        notes: { $ref: '#/components/schemas/OptionalNotes' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    Session:
      type: object
      description: |
        A deleted session keeps its fields, because the server restores it as a draft while it has a live pig.
        `authorId` never changes through a push. It is null if the author deleted the account, or was not a
        member when the session first reached the server.
      required: [id, farmId, authorId, batchId, context, date, organs, status, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        farmId: { $ref: '#/components/schemas/Id' }
        authorId:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
        batchId: { $ref: '#/components/schemas/BatchId' }
        context: { type: string, enum: [slaughter, postmortem, farm] }
        date: { $ref: '#/components/schemas/CalendarDate' }
        organs:
          type: array
          minItems: 1
          maxItems: 4
          uniqueItems: true
          items: { $ref: '#/components/schemas/Organ' }
        lungMethod:
          anyOf: [{ $ref: '#/components/schemas/LungMethod' }, { type: 'null' }]
        status: { type: string, enum: [draft, completed] }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
      if:
        properties: { organs: { contains: { const: lung } } }
      then:
        required: [lungMethod]
        properties:
          lungMethod: { $ref: '#/components/schemas/LungMethod' }
    SessionConclusion:
      type: object
      required: [sessionId, text, updatedAt, deleted]
      properties:
        sessionId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/Notes' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    SessionConclusionTombstone:
      type: object
      required: [sessionId, updatedAt, deleted]
      properties:
        sessionId: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: true }
    PigRecord:
      type: object
      required: [id, sessionId, pigNo, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        pigNo: { $ref: '#/components/schemas/PigNumber' }
        notes: { $ref: '#/components/schemas/OptionalNotes' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    PigRecordTombstone:
      type: object
      description: Wins over every edit, whatever its `updatedAt`, and deletes the scores and photos of the pig.
      required: [id, sessionId, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sessionId: { $ref: '#/components/schemas/Id' }
        mergedIntoId:
          description: |
            The pig that receives this pig's scores, photos and notes, including those that arrive later.
            Of two scores of one organ the later wins, but a score cleared before the merge never does.
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: true }
    LobeValue: { type: integer, minimum: 0, maximum: 100 }
    Lobes:
      type: object
      required:
        [cranialLeft, cranialRight, middleLeft, middleRight, caudalLeft, caudalRight, accessory]
      additionalProperties: false
      properties:
        cranialLeft: { $ref: '#/components/schemas/LobeValue' }
        cranialRight: { $ref: '#/components/schemas/LobeValue' }
        middleLeft: { $ref: '#/components/schemas/LobeValue' }
        middleRight: { $ref: '#/components/schemas/LobeValue' }
        caudalLeft: { $ref: '#/components/schemas/LobeValue' }
        caudalRight: { $ref: '#/components/schemas/LobeValue' }
        accessory: { $ref: '#/components/schemas/LobeValue' }
    LungScore:
      type: object
      description: '`lobes`, `total` and `percentAffected` are null when the lobes are not assessable.'
      required: [pigId, method, lobes, pleurisy, scar, total, percentAffected, updatedAt, deleted]
      properties:
        pigId: { $ref: '#/components/schemas/Id' }
        method: { $ref: '#/components/schemas/LungMethod' }
        lobes:
          anyOf: [{ $ref: '#/components/schemas/Lobes' }, { type: 'null' }]
        pleurisy: { type: integer, minimum: 0, maximum: 4 }
        scar: { type: boolean }
        total: { type: [number, 'null'], minimum: 0, maximum: 100 }
        percentAffected: { type: [number, 'null'], minimum: 0, maximum: 100 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
      if:
        properties: { method: { const: LOBE7_0_4 } }
      then:
        properties:
          lobes: { additionalProperties: { maximum: 4 } }
          total: { maximum: 28 }
      else:
        if:
          properties: { method: { const: LOBE7_0_5 } }
        then:
          properties:
            lobes: { additionalProperties: { maximum: 5 } }
            total: { maximum: 35 }
    IntestineScore:
      type: object
      required: [pigId, ileitisGrade, segment, updatedAt, deleted]
      properties:
        pigId: { $ref: '#/components/schemas/Id' }
        ileitisGrade: { type: integer, minimum: 0, maximum: 3 }
        segment: { type: string, enum: [ileum, jejunum, colon, none] }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    HeartScore:
      type: object
      required: [pigId, pericarditis, myocarditis, other, severity, updatedAt, deleted]
      properties:
        pigId: { $ref: '#/components/schemas/Id' }
        pericarditis: { type: boolean }
        myocarditis: { type: boolean }
        other: { type: boolean }
        otherNote: { $ref: '#/components/schemas/OptionalNotes' }
        severity: { type: integer, minimum: 0, maximum: 2 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    LiverScore:
      type: object
      required: [pigId, milkSpotBand, discoloration, abscess, updatedAt, deleted]
      properties:
        pigId: { $ref: '#/components/schemas/Id' }
        milkSpotBand: { type: string, enum: [none, low, high] }
        discoloration: { type: boolean }
        abscess: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    ScoreTombstone:
      type: object
      required: [pigId, updatedAt, deleted]
      properties:
        pigId: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: true }
    Photo:
      type: object
      required: [id, pigId, organ, takenAt, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pigId: { $ref: '#/components/schemas/Id' }
        organ: { $ref: '#/components/schemas/Organ' }
        takenAt: { $ref: '#/components/schemas/Timestamp' }
        remoteKey:
          type: [string, 'null']
          description: Null until the server has the file. An upload sets it and leaves `updatedAt` unchanged.
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: false }
    PhotoTombstone:
      type: object
      required: [id, pigId, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        pigId: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean, const: true }
    PhotoUpload:
      type: object
      required: [remoteKey]
      properties:
        remoteKey: { type: string }

    # The rows of one table, live or deleted
    FarmRows:
      type: array
      items: { $ref: '#/components/schemas/Farm' }
    SessionRows:
      type: array
      items: { $ref: '#/components/schemas/Session' }
    SessionConclusionRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/SessionConclusion'
          - $ref: '#/components/schemas/SessionConclusionTombstone'
    PigRecordRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/PigRecord'
          - $ref: '#/components/schemas/PigRecordTombstone'
    LungScoreRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/LungScore'
          - $ref: '#/components/schemas/ScoreTombstone'
    IntestineScoreRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/IntestineScore'
          - $ref: '#/components/schemas/ScoreTombstone'
    HeartScoreRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/HeartScore'
          - $ref: '#/components/schemas/ScoreTombstone'
    LiverScoreRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/LiverScore'
          - $ref: '#/components/schemas/ScoreTombstone'
    PhotoRows:
      type: array
      items:
        oneOf:
          - $ref: '#/components/schemas/Photo'
          - $ref: '#/components/schemas/PhotoTombstone'

    # Pull
    PullResponse:
      oneOf:
        - $ref: '#/components/schemas/FarmList'
        - $ref: '#/components/schemas/PullPage'
    Epoch:
      type: string
      description: Changes when the database was restored from a backup. Phones then reset their cursors and resend their rows.
    FarmList:
      type: object
      required: [epoch, serverTime, farms]
      properties:
        epoch: { $ref: '#/components/schemas/Epoch' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        farms:
          type: array
          items:
            oneOf:
              - $ref: '#/components/schemas/ActiveFarm'
              - $ref: '#/components/schemas/InaccessibleFarm'
    ActiveFarm:
      allOf:
        - $ref: '#/components/schemas/Farm'
        - type: object
          required: [accessStatus, syncVersion, members]
          properties:
            accessStatus: { type: string, const: active }
            syncVersion: { $ref: '#/components/schemas/SyncVersion' }
            members:
              type: array
              items: { $ref: '#/components/schemas/Member' }
    InaccessibleFarm:
      type: object
      required: [id, accessStatus]
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        accessStatus: { type: string, enum: [not_member, farm_deleted] }
    PullPage:
      type: object
      required: [epoch, tables, cursor, hasMore]
      properties:
        epoch: { $ref: '#/components/schemas/Epoch' }
        tables:
          type: object
          description: One array, possibly empty, for each requested table.
          additionalProperties: false
          properties:
            Session: { $ref: '#/components/schemas/SessionRows' }
            SessionConclusion: { $ref: '#/components/schemas/SessionConclusionRows' }
            PigRecord: { $ref: '#/components/schemas/PigRecordRows' }
            LungScore: { $ref: '#/components/schemas/LungScoreRows' }
            IntestineScore: { $ref: '#/components/schemas/IntestineScoreRows' }
            HeartScore: { $ref: '#/components/schemas/HeartScoreRows' }
            LiverScore: { $ref: '#/components/schemas/LiverScoreRows' }
            Photo: { $ref: '#/components/schemas/PhotoRows' }
        cursor: { $ref: '#/components/schemas/SyncVersion' }
        hasMore: { type: boolean }

    # Push
    UnvalidatedRows:
      type: array
      description: Each row is validated separately against the schema of its table, so an invalid row never blocks the rest.
      items: {}
    PushRequest:
      type: object
      required: [farmId, tables]
      properties:
        farmId: { $ref: '#/components/schemas/Id' }
        tables:
          type: object
          additionalProperties: false
          properties:
            Farm: { $ref: '#/components/schemas/UnvalidatedRows' }
            Session: { $ref: '#/components/schemas/UnvalidatedRows' }
            SessionConclusion: { $ref: '#/components/schemas/UnvalidatedRows' }
            PigRecord: { $ref: '#/components/schemas/UnvalidatedRows' }
            LungScore: { $ref: '#/components/schemas/UnvalidatedRows' }
            IntestineScore: { $ref: '#/components/schemas/UnvalidatedRows' }
            HeartScore: { $ref: '#/components/schemas/UnvalidatedRows' }
            LiverScore: { $ref: '#/components/schemas/UnvalidatedRows' }
            Photo: { $ref: '#/components/schemas/UnvalidatedRows' }
    RejectionCode:
      type: string
      description: |
        - `invalid_row`: the row does not match the schema of its table.
        - `parent_missing`: the farm, session or pig of a live row is not on the server.
        - `timestamp_in_future`: `updatedAt` is more than 60 s ahead of the server.
        - `wrong_farm`: the row or its parent belongs to another farm.
      enum: [invalid_row, parent_missing, timestamp_in_future, wrong_farm]
    TableResult:
      type: object
      description: The id of a score row is its `pigId`, and that of a SessionConclusion its `sessionId`.
      required: [accepted, superseded, rejected]
      properties:
        accepted:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        superseded:
          type: array
          description: The server's own row or tombstone, for each pushed row that it did not keep.
          items: { type: object, additionalProperties: true }
        rejected:
          type: array
          items:
            type: object
            required: [id, code]
            properties:
              id: { type: [string, 'null'] }
              code: { $ref: '#/components/schemas/RejectionCode' }
    PushResponse:
      type: object
      description: |
        A phone whose cursor equals `previousSyncVersion` may set it to `syncVersion` without a pull,
        unless `hasServerChanges` is true.
      required: [results, previousSyncVersion, syncVersion, hasServerChanges]
      properties:
        results:
          type: object
          description: One entry for each table of the request.
          additionalProperties: { $ref: '#/components/schemas/TableResult' }
        previousSyncVersion: { $ref: '#/components/schemas/SyncVersion' }
        syncVersion: { $ref: '#/components/schemas/SyncVersion' }
        hasServerChanges:
          type: boolean
          description: |
            The push stored something other than what it sent: cleaned text, a different `authorId` or
            `remoteKey`, a restored session, or tombstones for the children of a deleted row.

    # Reference images
    LocalizedText:
      type: object
      required: [en, es, de]
      properties:
        en: { type: string }
        es: { type: string }
        de: { type: string }
    ReferenceImage:
      type: object
      required:
        - id
        - organ
        - condition
        - label
        - score
        - caption
        - trueValues
        - isThumbnail
        - isIllustration
        - credit
        - remoteKey
        - url
        - byteCount
        - version
      properties:
        id: { type: string }
        organ: { $ref: '#/components/schemas/Organ' }
        condition:
          type: string
          enum:
            - pneumonia
            - lobe
            - pleurisy
            - aspiration
            - lobeAspiration
            - ileitis
            - normalHeart
            - pericarditis
            - myocarditis
            - otherHeart
            - milkSpots
            - discoloration
            - abscess
        label: { $ref: '#/components/schemas/LocalizedText' }
        score:
          type: string
          description: The true score of the condition under any lung method, such as `35%` or `2`.
        caption: { $ref: '#/components/schemas/LocalizedText' }
        trueValues:
          type: object
          additionalProperties: true
          description: What the image shows. docs/catalogue.md lists the fields of each condition.
        isThumbnail:
          type: boolean
          description: Score buttons may show the image, and calibration never does.
        isIllustration: { type: boolean }
        credit: { type: string }
        remoteKey: { type: string }
        url: { type: string, description: The path of the file relative to the address of the API. }
        byteCount: { $ref: '#/components/schemas/Count' }
        version: { $ref: '#/components/schemas/Count' }
    ReferenceImageChanges:
      type: object
      required: [epoch, version, images, removedIds]
      properties:
        epoch:
          type: string
          description: Changes when the server is restored from a backup. List again from version 0.
        version: { $ref: '#/components/schemas/Count' }
        images:
          type: array
          items: { $ref: '#/components/schemas/ReferenceImage' }
        removedIds:
          type: array
          items: { type: string }
