import type { Feature } from '../types';
import { account } from './account';
import { body } from './body';
import { coach } from './coach';
import { connections } from './connections';
import { cycle } from './cycle';
import { doctor } from './doctor';
import { journey } from './journey';
import { learning } from './learning';
import { shop } from './shop';
import { training } from './training';
import { upload } from './upload';

/** Tabs appear in this order. */
export const FEATURES: Feature[] = [
  account,
  body,
  journey,
  training,
  upload,
  cycle,
  learning,
  connections,
  shop,
  doctor,
  coach,
];
