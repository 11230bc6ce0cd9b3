import type { FastifyInstance } from 'fastify';

import { buildApp, type RegisteredRoute } from './http/app';
import { forgetOldAnswers } from './http/idempotency';
import { openServices, type ServiceOptions, type Services } from './services';
import { readSettings, type Settings } from './settings';
import { SUBJECTS } from './subjects';

const SWEEP_EVERY_MS = 10 * 60_000;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  routes: RegisteredRoute[];
  /** Runs the periodic work now. */
  sweep: () => Promise<void>;
  close: () => Promise<void>;
}

async function sweepAll(services: Services): Promise<void> {
  for (const sweep of [
    forgetOldAnswers,
    ...services.subjects.flatMap(subject => subject.sweep ?? []),
  ]) {
    await sweep(services).catch((err: unknown) => services.log.error({ err }, 'a sweep failed'));
  }
}

/** Migrates and listens. The options override the settings of the environment. */
export async function startServer({
  clock,
  logTo,
  ...overrides
}: Partial<Settings> & Omit<ServiceOptions, 'share'> = {}): Promise<RunningServer> {
  const settings = readSettings(process.env, overrides);
  const services = await openServices(settings, SUBJECTS, { clock, logTo });
  try {
    const { app, routes } = await buildApp(services);
    const url = await app.listen({ host: settings.host, port: settings.port });
    let sweeping = sweepAll(services);
    const sweep = (): Promise<void> => (sweeping = sweeping.then(() => sweepAll(services)));
    const timer = setInterval(() => void sweep(), SWEEP_EVERY_MS);
    const close = async (): Promise<void> => {
      clearInterval(timer);
      // Requests get a moment to finish; a browser's spare connections would never end by themselves.
      const impatience = setTimeout(() => app.server.closeAllConnections(), 3000);
      await app.close();
      clearTimeout(impatience);
      await sweeping;
      await services.close();
    };
    return { url, app, services, routes, sweep, close };
  } catch (error) {
    await services.close();
    throw error;
  }
}
