import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { useStore } from 'zustand';
import type { NativeViews, PageViewProps } from '../../src/platform/NativeViews';
import type { FaultStore } from './createFaultStore';

const HELD_PROGRESS = 0.6;

export function injectViewFaults(views: NativeViews, faultStore: FaultStore): NativeViews {
  function injectRenderError<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
    return function FaultableView(props: Props) {
      const hasRenderError = useStore(faultStore, (faults) => faults.hasRenderError);
      if (hasRenderError) throw new Error('Render failed because the hasRenderError fault is set');
      return <Component {...props} />;
    };
  }

  function HoldablePageView({ onProgress, ...props }: PageViewProps) {
    const isPageLoadHeld = useStore(faultStore, (faults) => faults.isPageLoadHeld);
    const [progress, setProgress] = useState(0);
    const reportedProgress = isPageLoadHeld ? Math.min(progress, HELD_PROGRESS) : progress;

    const reportProgress = useEffectEvent(onProgress);
    useEffect(() => {
      reportProgress(reportedProgress);
    }, [reportedProgress]);

    return <views.PageView {...props} onProgress={setProgress} />;
  }

  return {
    PageView: injectRenderError(HoldablePageView),
    QrScanner: injectRenderError(views.QrScanner),
    TimePicker: injectRenderError(views.TimePicker),
    timePickerPresentation: views.timePickerPresentation,
  };
}
