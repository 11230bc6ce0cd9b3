import { closeEndedSockets } from '../access';
import type { Subject } from '../services';
import { emptyLocalOutbox } from './accountMail';
import { forgetOldNonces } from './apple';
import { forgetOldGuesses } from './guesses';
import { passwordRoutes } from './passwords';
import { routes } from './routes';
import { removeExpiredSignIns } from './signIns';

export { verifyAccessToken } from './accessTokens';
export { startSignIn } from './signIns';
export { enrolAuthenticator, setStaffDisabled } from './staff';

/** A sign-in can also be ended by another process, such as the command line. */
const CHECK_SOCKETS_MS = 10_000;

export const auth: Subject = {
  routes: [...routes, ...passwordRoutes],
  on: {
    async accountDeleting(me) {
      await emptyLocalOutbox(me);
      me.afterCommit(() => closeEndedSockets(me.services));
    },
  },
  setUp(app, services) {
    const check = (): void =>
      void closeEndedSockets(services).catch((err: unknown) =>
        services.log.error({ err }, 'sockets could not be checked')
      );
    const timer = setInterval(check, CHECK_SOCKETS_MS).unref();
    app.addHook('onClose', () => clearInterval(timer));
  },
  async sweep(services) {
    for (const forget of [removeExpiredSignIns, forgetOldGuesses, forgetOldNonces])
      await forget(services);
  },
};
