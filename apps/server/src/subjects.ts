import { account } from './account';
import { auth } from './auth';
import { body } from './body';
import { booking } from './booking';
import { coach } from './coach';
import { cycle } from './cycle';
import { doctor } from './doctor';
import { dataExport } from './export';
import { habits } from './habits';
import { health } from './health';
import { journey } from './journey';
import { laboratory } from './laboratory';
import { learning } from './learning';
import { mail } from './mail';
import { memories } from './memories';
import { notifications } from './notifications';
import { products } from './products';
import { sample } from './sample';
import type { Subject } from './services';
import { shop } from './shop';
import { training } from './training';
import { uploads } from './uploads';
import { wearables } from './wearables';

/** Listeners run in this order. */
export const SUBJECTS: Subject[] = [
  health,
  auth,
  account,
  dataExport,
  body,
  uploads,
  wearables,
  habits,
  products,
  sample,
  mail,
  notifications,
  doctor,
  memories,
  shop,
  booking,
  laboratory,
  cycle,
  learning,
  journey,
  training,
  coach,
];
