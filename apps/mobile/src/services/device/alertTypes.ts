/** `blocked` can be undone only in the settings. */
export type AlertAccess = 'granted' | 'unasked' | 'blocked' | 'unsupported';
