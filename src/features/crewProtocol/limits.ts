const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Limits that the app and the server both enforce. Ciphertext lengths count base64 characters. */
export const CREW_LIMITS = {
  maxPostCiphertextLength: 64 * KIBIBYTE,
  /** Applies to crew profiles, member profiles, invite tokens and report reasons. */
  maxShortCiphertextLength: 4 * KIBIBYTE,
  maxSocketMessageBytes: 66 * KIBIBYTE,
  maxMediaBytes: 4 * MEBIBYTE,
  maxMembersPerCrew: 100,
  maxCrewsPerAuthor: 30,
  pageSize: 50,
} as const;
