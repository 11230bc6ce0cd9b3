import type { Subject } from '../services';
import { routes } from './routes';

export { changeConsents, listConsentChanges } from './consents';
export * from './create';
export { deleteAccount, wasDeleted } from './deletion';
export { changeProfile } from './profile';

export const account: Subject = { routes };
