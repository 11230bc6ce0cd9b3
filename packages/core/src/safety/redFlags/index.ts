import { BODY_FLAGS } from './body';
import { CHEST_FLAGS } from './chest';
import { GENERAL_FLAGS } from './general';
import { PRESENTATION_FLAGS } from './presentations';

export type { Finding, RedFlag } from './groups';

/** Findings, and combinations of them, that need emergency care. The first that holds names the concern. */
export const RED_FLAGS = [...CHEST_FLAGS, ...BODY_FLAGS, ...GENERAL_FLAGS, ...PRESENTATION_FLAGS];
