import type { Subject } from '../services';
import { routes } from './routes';

export { changeConsents } from './consents';
export * from './create';
export { changeProfile } from './profile';

export const account: Subject = { routes };
