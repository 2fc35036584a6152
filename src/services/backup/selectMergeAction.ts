export type MergeAction = 'add' | 'update' | 'keep';

/** The newer savedAt wins, and a tie keeps the local article. */
export function selectMergeAction(importedSavedAt: number, localSavedAt: number | undefined): MergeAction {
  if (localSavedAt === undefined) return 'add';
  return importedSavedAt > localSavedAt ? 'update' : 'keep';
}
