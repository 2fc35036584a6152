import { useEffect, useRef } from 'react';
import { useAppStateListener } from './useAppStateListener';
import { useServices } from './useServices';
import { useSummarizerStatus } from './useSummarizerStatus';

/** Runs the pipeline on launch, on foreground, on a regained connection and when the model finishes downloading. */
export function usePipelineTriggers(): void {
  const { pipeline, network } = useServices();

  useEffect(() => {
    void pipeline.processPendingArticles('launch');
    return () => pipeline.pauseProcessing();
  }, [pipeline]);

  // iOS also reports `active` after a system prompt, which is not a return to the foreground.
  const isInBackgroundRef = useRef(false);
  useAppStateListener((appState) => {
    if (appState === 'background') {
      isInBackgroundRef.current = true;
      pipeline.pauseProcessing();
    } else if (appState === 'active' && isInBackgroundRef.current) {
      isInBackgroundRef.current = false;
      void pipeline.processPendingArticles('foreground');
    }
  });

  useEffect(
    () =>
      network.subscribeToChanges((isOnline) => {
        if (isOnline) void pipeline.processPendingArticles('change');
      }),
    [network, pipeline],
  );

  const summarizerStatus = useSummarizerStatus();
  const previousStatusRef = useRef(summarizerStatus);
  useEffect(() => {
    if (previousStatusRef.current === 'notReady') void pipeline.processPendingArticles('change');
    previousStatusRef.current = summarizerStatus;
  }, [summarizerStatus, pipeline]);
}
