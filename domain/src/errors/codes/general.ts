/** What can be wrong with one field. `{{name}}` stands for a parameter of the problem. */
export const fieldCodes = {
  required: 'This is required.',
  wrongType: 'This is not the kind of value expected here.',
  unknownField: 'This field cannot be set.',
  notAnOption: 'Choose one of the options.',
  notAnId: 'This is not a valid id.',
  notADay: 'Give a real date, written as YYYY-MM-DD.',
  notAnInstant: 'Give a real date and time, with its time zone.',
  titleLength: 'Use {{min}} to {{max}} characters.',
  textTooLong: 'Use at most {{max}} characters.',
  badCharacters: 'This text holds a character that cannot be stored.',
  outOfRange: 'Give a whole number from {{min}} to {{max}}.',
  tooFew: 'Add at least {{min}}.',
  tooMany: 'The limit is {{max}}.',
  repeated: 'This appears more than once.',
  alreadyUsed: 'This is already in use.',
  unknownRecord: 'This does not exist.',
  inFuture: 'This cannot be in the future.',
  endBeforeStart: 'The end cannot be before the start.',
} as const;

/** What can be wrong with any request. */
export const requestCodes = {
  unreadable: 'The request could not be read.',
  tooDeep: 'The request is nested deeper than {{max}} levels.',
  signInRequired: 'Sign in to continue.',
  forbidden: 'Access denied.',
  noMembership: 'Ask your administrator for access.',
  notFound: 'This record does not exist.',
  versionMismatch: 'Someone else changed this record first.',
  tooLarge: 'This is larger than the limit of {{limit}}.',
  unsupportedType: 'This kind of content is not accepted here.',
  tooManyRequests: 'Too many requests. Try again in {{seconds}} s.',
  invalid: 'Some fields need correcting.',
  keyReused: 'This idempotency key was used for a different request.',
  duplicate: 'This record already exists.',
  serverFault: 'The server could not finish this. Nothing was changed.',
} as const;
