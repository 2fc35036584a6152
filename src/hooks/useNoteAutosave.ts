import { useEffect, useEffectEvent, useState } from 'react';
import type { Article } from '../db/model';
import { setArticleNote } from '../services/articles/updateArticle';
import { getNoteDraft, setNoteDraft } from '../store/noteDraftStore';
import { showErrorToast } from '../utils/ui/errorMessages';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';

const AUTOSAVE_DELAY_MS = 600;

/** Saves the note after a pause in typing, on leaving the screen and on leaving the foreground. */
export function useNoteAutosave(article: Article) {
  const { database } = useServices();
  const [note, setNote] = useState(() => getNoteDraft(article.id) ?? article.note);

  function changeNote(text: string) {
    setNote(text);
    setNoteDraft(article.id, text);
  }

  async function saveNote() {
    const draft = getNoteDraft(article.id);
    if (draft === undefined) return;
    try {
      await setArticleNote(database, article.id, draft);
      if (getNoteDraft(article.id) === draft) setNoteDraft(article.id, undefined);
    } catch (error) {
      showErrorToast(error);
    }
  }

  const saveLatestNote = useEffectEvent(() => void saveNote());
  useEffect(() => {
    const timer = setTimeout(() => saveLatestNote(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note]);
  useEffect(() => () => saveLatestNote(), []);
  useAppStateListener(() => void saveNote());

  return { note, changeNote, saveNote };
}
