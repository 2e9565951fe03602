import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { LIMITS } from '@saltbush/core/api/limits';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from '../config';
import { getErrorCode, OperatorError } from '../operator-error';
import { prioritiseNewConnections } from './accept-queue';
import { CONNECTION_IDLE_TIMEOUT_MS, registerConnectionHooks } from './connections';
import { HttpError, sendError } from './errors';

/** A connection that overflows the accept queue retries only after a second. Node's default is 511. */
const LISTEN_BACKLOG = 4_096;

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Creates Fastify with the plugins that apply to every route. A route opts out of the rate limit with `config: { rateLimit: false }`. */
export async function createHttpServer(config: Config, logLevel: string): Promise<App> {
  const app = Fastify({
    logger: {
      level: logLevel,
      // URLs hold share tokens, search text and positions, so only the route pattern is logged.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions?.url }) },
    },
    bodyLimit: LIMITS.jsonRequestBytes,
    trustProxy: config.trustedProxies,
    frameworkErrors: sendError,
    connectionTimeout: CONNECTION_IDLE_TIMEOUT_MS,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  prioritiseNewConnections(app);
  registerConnectionHooks(app, config.uploadIdleTimeoutMs);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });

  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  // Sessions are bearer tokens, never cookies, so any origin may call the API.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 86_400,
  });
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, 'rate_limited', `The limit is ${max} requests a minute. Try again in ${after}.`),
  });
  await app.register(compress, { encodings: ['gzip'], customTypes: /^text\/|json|x-protobuf/ });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Saltbush API', version: '1.1.1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

export async function startListening(app: App, { host, port }: Config): Promise<void> {
  try {
    await app.listen({ host, port, backlog: LISTEN_BACKLOG });
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'EADDRINUSE') {
      throw new OperatorError(
        `Port ${port} is in use. Stop the program that holds it, or set PORT to a free port.`,
      );
    }
    if (code === 'EACCES' || code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
      throw new OperatorError(`Cannot listen on ${host}:${port} (${code}). Correct HOST and PORT.`);
    }
    throw error;
  }
}
