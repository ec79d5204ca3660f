export const peopleCodes = {
  wrongCredentials: 'The identity, password or code is wrong.',
  passwordTooShort: 'Use at least {{min}} characters.',
  notATimeZone: 'Choose a time zone from the list.',
  alreadySetUp: 'This organisation is already set up.',
  lastAdmin: 'The last active administrator cannot be demoted or deactivated.',
  inactivePerson: 'This person has been deactivated.',
  inactiveDepartment: 'This department has been deactivated.',
} as const;
