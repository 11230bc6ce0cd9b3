import { account } from './account';
import { auth } from './auth';
import { health } from './health';
import { mail } from './mail';
import { notifications } from './notifications';
import type { Subject } from './services';

/** Listeners run in this order. */
export const SUBJECTS: Subject[] = [health, auth, account, mail, notifications];
