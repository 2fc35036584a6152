import { useCommitInvalidation } from '../../hooks/useCommitInvalidation';
import { usePipelineTriggers } from '../../hooks/usePipelineTriggers';
import { useReminderScheduling } from '../../hooks/useReminderScheduling';

/** A component of its own, so that the state of these hooks does not re-render the navigator. */
export function AppLifecycle() {
  useCommitInvalidation();
  usePipelineTriggers();
  useReminderScheduling();
  return null;
}
