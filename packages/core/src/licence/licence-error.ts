const MESSAGES = {
  unavailable: 'Purchase unavailable, try later',
  'too-many-tries': 'Too many tries. Wait a minute, then try again.',
  'malformed-code':
    'A license code has 20 letters and digits. Copy it from Settings on your other device.',
  'unknown-code': 'No license has this code. Check it in Settings on your other device.',
  untrusted: 'This license was not signed by the server that this app trusts.',
  'not-saved': 'This device would not save it. Nothing is lost: try again.',
};

type LicenceErrorKind = keyof typeof MESSAGES;

/** Its message is for the user. */
export class LicenceError extends Error {
  override name = 'LicenceError';
  readonly kind: LicenceErrorKind;

  constructor(kind: LicenceErrorKind) {
    super(MESSAGES[kind]);
    this.kind = kind;
  }
}
