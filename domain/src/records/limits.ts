export const MEGABYTE = 1_048_576;

export const LIMITS = {
  titleMin: 3,
  titleMax: 120,
  text: 10_000,
  passwordMin: 15,
  passwordMax: 1_000,
  photoBytes: 10 * MEGABYTE,
  photoMegapixels: 50,
  photosPerRecord: 20,
  questions: 2_000,
  clauses: 5_000,
  departmentsPerUser: 500,
  programmeAudits: 2_000,
  programmeQuestions: 200_000,
  jsonBytes: 8 * MEGABYTE,
  jsonDepth: 20,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 20_000,
  pageDefault: 50,
  pageMax: 500,
} as const;
