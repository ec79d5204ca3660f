/** The reply of `GET /audits/:id/seal`. All three are null until the audit is closed. */
export interface Seal {
  /** Worked out just now, from the stored records and photo bytes. */
  fingerprint: string | null;
  /** Worked out when the audit was closed. */
  recorded: string | null;
  intact: boolean | null;
}

/** In eights, which people can compare by eye with a printed report. */
export const fingerprintGroups = (fingerprint: string): string[] => fingerprint.match(/.{1,8}/g) ?? [];
