const MESSAGES = {
  needsConnection: 'The server cannot be reached.',
  notOnDevice: 'This is not on the device yet.',
  storageFull: 'The device could not store this.',
  notAServer: 'No server of ours answers at this address.',
  insecureAddress: 'The address must start with https://.',
};

export type FailureCode = keyof typeof MESSAGES;

/** Something that went wrong on the device's side. What a rule or the server refuses is a `Refusal`. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof Failure && error.code === 'needsConnection';
