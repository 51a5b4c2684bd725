/** The value is not secret: a successful read is the proof of verification. */
export const PROTECTED_ITEM = {
  service: 'tributary.biometrics',
  key: 'unlock',
  value: 'enabled',
};

export const ENABLE_PROMPT = { title: 'Confirm it’s you', cancel: 'Cancel' };

export const VERIFY_PROMPT = {
  title: 'Unlock Tributary',
  cancel: 'Use passcode',
};
