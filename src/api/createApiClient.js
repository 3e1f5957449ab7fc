import { gzipSync, strToU8 } from 'fflate';
import { createTransport } from './createTransport';

/** @typedef {import('./schema').components['schemas']} Schemas */

const GZIP_JSON = {
  headers: { 'Content-Encoding': 'gzip' },
  bodySerializer: (body) => gzipSync(strToU8(JSON.stringify(body))),
};

function createAccountMethods({ requestJson }) {
  return {
    /** @type {(body: Schemas['RegisterRequest']) => Promise<Schemas['Authentication']>} */
    register: (body) => requestJson('POST', '/auth/register', { body }),
    /** @type {(body: Schemas['LoginRequest']) => Promise<Schemas['Authentication']>} */
    login: (body) => requestJson('POST', '/auth/login', { body }),
    logout: () => requestJson('POST', '/auth/logout'),
    requestPasswordReset: (email) =>
      requestJson('POST', '/auth/password-reset', { body: { email } }),
    /** @type {(body: Schemas['ConfirmPasswordResetRequest']) => Promise<Schemas['Authentication']>} */
    confirmPasswordReset: (body) => requestJson('POST', '/auth/password-reset/confirm', { body }),
    /** @returns {Promise<Schemas['User']>} */
    getAccount: ({ signal } = {}) => requestJson('GET', '/account', { signal }),
    /** @type {(body: Schemas['UpdateAccountRequest']) => Promise<Schemas['User']>} */
    updateAccount: (body, { signal } = {}) => requestJson('PATCH', '/account', { body, signal }),
    /** @param {Schemas['ChangePasswordRequest']} body */
    changePassword: (body) => requestJson('PUT', '/account/password', { body }),
    /** @returns {Promise<Schemas['AccountDeletionPreview']>} */
    getAccountDeletionPreview: () => requestJson('GET', '/account/deletion-preview'),
    /** @param {Schemas['DeleteAccountRequest']} body */
    deleteAccount: (body) => requestJson('DELETE', '/account', { body }),
  };
}

function createTeamMethods({ requestJson }) {
  const requestFarm = (method, subpath, path, body) =>
    requestJson(method, `/farms/{farmId}${subpath}`, { params: { path }, body });

  return {
    deleteFarm: (farmId) => requestFarm('DELETE', '', { farmId }),
    transferOwnership: (farmId, userId) => requestFarm('PUT', '/owner', { farmId }, { userId }),
    /** Leaves the farm if `userId` is the caller. */
    removeMember: (farmId, userId) =>
      requestFarm('DELETE', '/members/{userId}', { farmId, userId }),
    /** @returns {Promise<Schemas['InviteList']>} */
    listInvites: (farmId) => requestFarm('GET', '/invites', { farmId }),
    /** @returns {Promise<Schemas['Invite']>} */
    createInvite: (farmId, email) => requestFarm('POST', '/invites', { farmId }, { email }),
    revokeInvite: (farmId, inviteId) =>
      requestFarm('DELETE', '/invites/{inviteId}', { farmId, inviteId }),
    /** @returns {Promise<Schemas['InvitePreview']>} */
    previewInvite: (code) => requestJson('POST', '/invites/preview', { body: { code } }),
    /** @returns {Promise<Schemas['InvitePreview']>} */
    acceptInvite: (code) => requestJson('POST', '/invites/accept', { body: { code } }),
  };
}

function createSyncMethods({ requestJson, uploadJpeg, downloadImage }) {
  const requestQuery = (path, query, { signal } = {}) =>
    requestJson('GET', path, { params: { query }, signal });

  return {
    /** @returns {Promise<Schemas['FarmList']>} */
    listFarms: (options) => requestQuery('/sync/pull', { table: 'Farm' }, options),
    /** @returns {Promise<Schemas['PullPage']>} */
    pullChanges: ({ farmId, since, tables }, options) =>
      requestQuery('/sync/pull', { table: tables, farmId, since }, options),
    /** @type {(body: Schemas['PushRequest']) => Promise<Schemas['PushResponse']>} */
    pushChanges: (body, { signal } = {}) =>
      requestJson('POST', '/sync/push', { ...GZIP_JSON, body, signal }),
    /** @returns {Promise<Schemas['PhotoUpload']>} */
    uploadPhoto: (photoId, path, options) => uploadJpeg(`/photos/${photoId}`, path, options),
    downloadPhoto: (photoId, path, options) => downloadImage(`/photos/${photoId}`, path, options),
    /** @returns {Promise<Schemas['ReferenceImageChanges']>} */
    listReferenceImages: (sinceVersion, options) =>
      requestQuery('/ref-images', { sinceVersion }, options),
    /** `url` is the `url` field of a reference image, which is relative to the API address. */
    downloadReferenceImage: (url, path, options) => downloadImage(url, path, options),
  };
}

/**
 * Returns one method for each operation of server/openapi.yaml. A failed request rejects with an
 * ApiError. `onUnauthorized(token)` is called when the server answers 401 to that token.
 */
export function createApiClient({
  platform,
  getToken = () => null,
  getLanguage = () => 'en',
  onUnauthorized = () => {},
}) {
  const transport = createTransport({ platform, getToken, getLanguage, onUnauthorized });
  return {
    getHealth: ({ signal } = {}) => transport.requestJson('GET', '/health', { signal }),
    ...createAccountMethods(transport),
    ...createTeamMethods(transport),
    ...createSyncMethods(transport),
  };
}
