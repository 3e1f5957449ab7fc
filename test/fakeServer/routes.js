export const ROUTES_BY_OPERATION = {
  getHealth: 'GET /health',
  register: 'POST /auth/register',
  login: 'POST /auth/login',
  logout: 'POST /auth/logout',
  requestPasswordReset: 'POST /auth/password-reset',
  confirmPasswordReset: 'POST /auth/password-reset/confirm',
  getAccount: 'GET /account',
  updateAccount: 'PATCH /account',
  deleteAccount: 'DELETE /account',
  changePassword: 'PUT /account/password',
  getAccountDeletionPreview: 'GET /account/deletion-preview',
  deleteFarm: 'DELETE /farms/{farmId}',
  transferOwnership: 'PUT /farms/{farmId}/owner',
  removeMember: 'DELETE /farms/{farmId}/members/{userId}',
  listInvites: 'GET /farms/{farmId}/invites',
  createInvite: 'POST /farms/{farmId}/invites',
  revokeInvite: 'DELETE /farms/{farmId}/invites/{inviteId}',
  previewInvite: 'POST /invites/preview',
  acceptInvite: 'POST /invites/accept',
  pullChanges: 'GET /sync/pull',
  pushChanges: 'POST /sync/push',
  uploadPhoto: 'PUT /photos/{photoId}',
  downloadPhoto: 'GET /photos/{photoId}',
  listReferenceImages: 'GET /ref-images',
  downloadReferenceImage: 'GET /ref-images/files/{remoteKey}',
};

const PUBLIC_OPERATIONS = [
  'getHealth',
  'register',
  'login',
  'requestPasswordReset',
  'confirmPasswordReset',
  'downloadReferenceImage',
];

/** The operations of server/openapi.yaml, and `listFarms` for a pull with `table=Farm`. */
export const OPERATION_NAMES = [...Object.keys(ROUTES_BY_OPERATION), 'listFarms'];

export function matchRoute(request) {
  const { pathname, searchParams } = new URL(request.url);
  const query = Object.fromEntries(searchParams);
  for (const [operation, route] of Object.entries(ROUTES_BY_OPERATION)) {
    const pattern = `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`;
    const match = `${request.method} ${pathname}`.match(pattern);
    if (!match) continue;
    return {
      operation: query.table === 'Farm' ? 'listFarms' : operation,
      isPublic: PUBLIC_OPERATIONS.includes(operation),
      params: { ...match.groups },
      query,
    };
  }
  throw new Error(`The fake server has no route ${request.method} ${pathname}`);
}
