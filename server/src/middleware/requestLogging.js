import pinoHttp from 'pino-http';
import { serializeError } from '../logger.js';
import { hashText } from '../secrets.js';

function serializeRequest(request) {
  const deviceId = request.headers['x-device-id'];
  return {
    method: request.method,
    appVersion: request.headers['x-app-version']?.slice(0, 64),
    deviceDigest: deviceId && hashText(deviceId).toString('hex', 0, 6),
  };
}

// The route pattern stands in for the URL, which is the client's own text.
function serializeResponse(response) {
  return {
    route: response.req.route?.path,
    status: response.statusCode,
    errorCode: response.locals.errorCode,
  };
}

/** Logs one line per request, with no address, name, token or body. */
export function logRequests({ logger }) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: { req: serializeRequest, res: serializeResponse, err: serializeError },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
