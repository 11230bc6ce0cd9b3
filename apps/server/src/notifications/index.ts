import type { Subject } from '../services';
import { routes } from './routes';
import { serveSignals } from './signals';

export { signal } from './signals';
export { dismissNotifications, notify } from './store';

export const notifications: Subject = { routes, setUp: serveSignals };
