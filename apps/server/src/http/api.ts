import type { FastifyInstance } from 'fastify';
import type { ConsoleCaller, TechnicianCaller } from '../auth/access.ts';
import type { AddRoute } from './routes.ts';

/** Where a subject adds its routes, by who may call them. */
export interface Api {
  app: FastifyInstance;
  /** Outside the API's prefix. */
  operations: AddRoute<null>;
  anyone: AddRoute<null>;
  technician: AddRoute<TechnicianCaller>;
  console: AddRoute<ConsoleCaller>;
}
