import websocket from '@fastify/websocket';
import { API_PATH, SERVER_TIME_HEADER } from '@field-repair/core';
import { CONSOLE_PATH } from '@field-repair/core/console';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import * as z from 'zod';
import { createAccess, type Access } from './auth/access.ts';
import { authRoutes } from './auth/routes.ts';
import { companyRoutes } from './company/routes.ts';
import type { Context } from './context.ts';
import { dutyRoutes } from './duty/routes.ts';
import type { Api } from './http/api.ts';
import { applyConventions, compressReplies, JSON_BODY_BYTES } from './http/conventions.ts';
import { serveOpenApi } from './http/openapi.ts';
import { servePages } from './http/pages.ts';
import { sendError } from './http/problems.ts';
import { routesFor } from './http/routes.ts';
import { createLive, type Live } from './live/live.ts';
import { liveRoutes, SOCKET_MESSAGE_BYTES } from './live/routes.ts';
import { locationRoutes } from './location/routes.ts';
import { consoleOrderRoutes } from './orders/console-routes.ts';
import { technicianOrderRoutes } from './orders/technician-routes.ts';
import { consoleSettlementRoutes } from './settlements/console-routes.ts';
import { technicianSettlementRoutes } from './settlements/technician-routes.ts';
import { statsRoutes } from './stats/routes.ts';
import { technicianRoutes } from './technicians/routes.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** The sockets' logic, for callers that bring their own transport. */
    live: Live;
  }
}

export type Subject = (api: Api, context: Context) => void;

const subjects: Subject[] = [
  authRoutes,
  companyRoutes,
  technicianRoutes,
  dutyRoutes,
  locationRoutes,
  technicianOrderRoutes,
  consoleOrderRoutes,
  technicianSettlementRoutes,
  consoleSettlementRoutes,
  statsRoutes,
  liveRoutes,
];

function apiOn(app: FastifyInstance, access: Access): Api {
  return {
    app,
    anyone: routesFor(app, { prefix: API_PATH, tag: 'Sign-in and sockets' }),
    technician: routesFor(app, {
      prefix: API_PATH,
      tag: 'Technician',
      guard: { scheme: 'accessToken', admit: access.technician },
    }),
    console: routesFor(app, {
      prefix: CONSOLE_PATH,
      tag: 'Console',
      guard: { scheme: 'consoleKey', admit: access.console },
    }),
  };
}

/** The whole server, not yet listening. Closing it leaves the database open. */
export async function buildApp(context: Context, extra: Subject[] = []): Promise<FastifyInstance> {
  const { clock, database, settings } = context;
  const log: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance: log,
    // A URL can hold a search for a customer.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: () => log,
    bodyLimit: JSON_BODY_BYTES,
    // Fastify's own 503 is not a problem document; what arrives while closing is simply served.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.header(SERVER_TIME_HEADER, clock.now())),
  });

  const access = createAccess(context);
  app.decorate('live', createLive(context, access));
  app.addHook('preClose', () => {
    access.close();
    return app.live.close();
  });

  await applyConventions(app, clock);
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } });
  await compressReplies(app);
  await servePages(app, '/', settings.WEB_DIR);
  await servePages(app, '/desk', settings.DESK_DIR);
  await serveOpenApi(app);

  routesFor(app, { prefix: '', tag: 'Operations' })('GET /healthz', {
    summary: 'Whether the server can reach its database',
    reply: z.object({ status: z.literal('ok') }),
    async handle() {
      await database.db.selectFrom('store').select('schema_version').execute();
      return { status: 'ok' as const };
    },
  });
  const api = apiOn(app, access);
  for (const addRoutes of [...subjects, ...extra]) addRoutes(api, context);
  return app;
}
