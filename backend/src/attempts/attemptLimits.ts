interface AttemptSource {
  email?: string;
  clientAddress?: string;
}

interface AttemptLimit {
  maxCount: number;
  windowMinutes: number;
  /** A success restarts the count. By default it only does not add to it. */
  restartsOnSuccess?: boolean;
}

const ATTEMPT_LIMITS = {
  // One person's mistakes lock out neither the crew on the same address nor the owner elsewhere.
  loginByEmailAndAddress: { maxCount: 10, windowMinutes: 15, restartsOnSuccess: true },
  // Higher than one address can reach, so that locking an account out takes several.
  loginByEmail: { maxCount: 60, windowMinutes: 60 },
  passwordConfirmation: { maxCount: 10, windowMinutes: 15, restartsOnSuccess: true },
  resetMailByAddress: { maxCount: 30, windowMinutes: 60 },
  resetMailByEmail: { maxCount: 5, windowMinutes: 60 },
  resetCodeByAddress: { maxCount: 30, windowMinutes: 60 },
  resetCodeByEmail: { maxCount: 10, windowMinutes: 60 },
  inviteCodeByAddress: { maxCount: 30, windowMinutes: 15 },
  inviteCodeByEmail: { maxCount: 10, windowMinutes: 15 },
  inviteIssue: { maxCount: 100, windowMinutes: 24 * 60 },
} satisfies Record<string, AttemptLimit>;

export interface AttemptCounter extends AttemptSource {
  limitName: keyof typeof ATTEMPT_LIMITS;
}

export function getAttemptLimit(counter: AttemptCounter): AttemptLimit {
  return ATTEMPT_LIMITS[counter.limitName];
}
