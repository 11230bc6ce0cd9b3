export const EMAIL_INPUT = {
  label: 'Email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;

export const CODE_INPUT = {
  label: 'Code',
  icon: 'key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

export const HEALTH_DATA_CONSENT = {
  label: 'Vena may process my health data',
  hint: 'To explain my results, and to let a doctor review flagged ones. I can withdraw this by deleting my account.',
};
