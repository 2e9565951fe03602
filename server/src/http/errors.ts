import { LIMITS } from '@saltbush/core/api/limits';
import { formatBytes } from '@saltbush/core/format/units';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/diagnostics';

/** An error response, sent as `{code, message, ...details}`. The app may show `message` to the traveller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(
      413,
      'request_too_large',
      `A JSON request is limited to ${formatBytes(LIMITS.jsonRequestBytes)}.`,
    );
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message.slice(0, 1000));
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      503,
      'service_unavailable',
      'The server is briefly unavailable. Try again in a moment.',
    );
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on the server. Try again in a moment.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toHttpError(error);
  // A client that disconnects during a response, as a panning map does, is not a fault.
  if (statusCode >= 500 && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') request.log.error(error);
  // A handler may have set these headers before it threw.
  reply.removeHeader('content-encoding').removeHeader('etag').header('cache-control', 'no-store');
  reply
    .status(statusCode)
    .type('application/json')
    .send({ ...details, code, message });
}
