import type { ConsentChange, SignInStatus } from '@vena/core/account';
import type { List } from '@vena/core/api';

import { resource } from './resource';

export const SIGN_IN_STATUS = resource<SignInStatus>('/me/sign-in');
export const CONSENT_HISTORY = resource<List<ConsentChange>>('/me/consents/history');
