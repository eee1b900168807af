import {z} from 'zod';

/** A retryable request can succeed later unchanged. Any other needs a different request or a user's action. */
export const CREW_ERRORS = {
  invalid_request: {status: 400, isRetryable: false},
  unauthorized: {status: 401, isRetryable: false},
  not_member: {status: 403, isRetryable: false},
  member_removed: {status: 403, isRetryable: false},
  not_owner: {status: 403, isRetryable: false},
  invite_invalid: {status: 403, isRetryable: false},
  crew_not_found: {status: 404, isRetryable: false},
  media_not_found: {status: 404, isRetryable: false},
  not_found: {status: 404, isRetryable: false},
  id_conflict: {status: 409, isRetryable: false},
  owner_cannot_leave: {status: 409, isRetryable: false},
  crew_full: {status: 409, isRetryable: false},
  too_many_crews: {status: 409, isRetryable: false},
  crew_storage_full: {status: 409, isRetryable: false},
  too_large: {status: 413, isRetryable: false},
  rate_limited: {status: 429, isRetryable: true},
  unavailable: {status: 503, isRetryable: true},
  server_storage_full: {status: 507, isRetryable: true},
} as const;

export type CrewErrorCode = keyof typeof CREW_ERRORS;

export const crewErrorSchema = z.object({
  code: z.enum(Object.keys(CREW_ERRORS) as CrewErrorCode[]),
  /** Technical English, for developers. The app translates `code`. */
  message: z.string(),
});

/** The body of every HTTP response with a status of 400 or above. */
export const errorResponseSchema = z.object({error: crewErrorSchema});

export class CrewError extends Error {
  readonly code: CrewErrorCode;

  constructor(code: CrewErrorCode, message: string) {
    super(message);
    this.name = 'CrewError';
    this.code = code;
  }

  get isRetryable(): boolean {
    return CREW_ERRORS[this.code].isRetryable;
  }
}
