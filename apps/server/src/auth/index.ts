import type { Subject } from '../services';
import { routes } from './routes';
import { removeExpiredSignIns } from './signIns';

export { verifyAccessToken } from './accessTokens';
export { startSignIn } from './signIns';

export const auth: Subject = { routes, sweep: removeExpiredSignIns };
