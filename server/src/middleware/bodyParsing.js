import express from 'express';
import { cleanTextFields, isPlainObject } from '../text.js';
import { requireUser } from './authentication.js';

function cleanBody(request, response, next) {
  if (isPlainObject(request.body) && !Buffer.isBuffer(request.body)) cleanTextFields(request.body);
  next();
}

/** Limits apply after decompression. Only a signed-in user can make the server read a large body. */
export function parseBody() {
  return express
    .Router()
    .post('/sync/push', requireUser, express.json({ limit: '5mb' }))
    .put('/photos/:photoId', requireUser, express.raw({ type: 'image/jpeg', limit: '10mb' }))
    .use(express.json({ limit: '16kb' }), cleanBody);
}
