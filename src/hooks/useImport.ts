import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ImportFile } from '../platform/Dependencies';
import { importLibrary } from '../services/backup/importLibrary';
import { previewImport, type ImportCounts } from '../services/backup/previewImport';
import { readImportFile } from '../services/backup/readImportFile';
import { useServices } from './useServices';
import { useSubmission } from './useSubmission';

/** Validates `file` on mount. Nothing is written until `startImport`. */
export function useImport(file: ImportFile | null) {
  const { database, pipeline } = useServices();
  const [progress, setProgress] = useState(0);
  const [resultCounts, setResultCounts] = useState<ImportCounts>();

  const {
    mutate: readFile,
    data: preview,
    error: readError,
  } = useMutation({
    mutationFn: async (importFile: ImportFile) => {
      const backup = await readImportFile(importFile);
      return { backup, counts: await previewImport(database, backup) };
    },
  });
  useEffect(() => {
    if (file) readFile(file);
  }, [file, readFile]);

  const { submitForm, isSubmitting, errorMessage } = useSubmission(async () => {
    if (!preview) return;
    setResultCounts(await importLibrary(database, preview.backup, setProgress));
    void pipeline.processPendingArticles('change');
  });

  return {
    readError,
    previewCounts: preview?.counts,
    startImport: () => submitForm(),
    isImporting: isSubmitting,
    progress,
    importErrorMessage: errorMessage,
    resultCounts,
  };
}
