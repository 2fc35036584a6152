import type { SummaryState } from '../../db/model';

export function isInFlight(state: SummaryState): boolean {
  return state === 'summarizing' || state === 'sentToDesktop';
}

/** A restored or imported article has no request behind it, so an in-flight state would never end. */
export function resetInFlightState(state: SummaryState): SummaryState {
  return isInFlight(state) ? 'pending' : state;
}
