import { MODEL_FAILURE_REASONS, type ModelFailureReason } from '../../db/model';

/** False for the transient reasons, which do not count in failCount. */
export function isModelFailureReason(reason: string | undefined): reason is ModelFailureReason {
  return MODEL_FAILURE_REASONS.some((failureReason) => failureReason === reason);
}
