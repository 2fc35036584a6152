import { createStore } from 'zustand';

/** Notes that are not committed yet, by article id. A draft outlives its screen, so a failed write loses no text. */
const noteDraftStore = createStore<Record<string, string | undefined>>(() => ({}));

export function getNoteDraft(articleId: string): string | undefined {
  return noteDraftStore.getState()[articleId];
}

export function setNoteDraft(articleId: string, draft: string | undefined): void {
  noteDraftStore.setState({ [articleId]: draft });
}
