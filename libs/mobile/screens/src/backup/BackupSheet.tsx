import type { BackupFlow, BackupStep } from '@snipstow/feature-backup';
import { Sheet, SheetContent } from '@snipstow/ui';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ExportedStep } from './ExportedStep';
import { FailedStep } from './FailedStep';
import { PreviewStep } from './PreviewStep';
import { RestoredStep } from './RestoredStep';
import { RunningStep } from './RunningStep';

export interface BackupSheetProps {
  flow: BackupFlow;
}

/** The steps take `flow` as a prop, because the sheet's portal is outside `BackupProvider`. */
function renderStep(flow: BackupFlow, step: BackupStep): React.JSX.Element {
  switch (step.name) {
    case 'running':
      return <RunningStep flow={flow} operation={step.operation} />;
    case 'failed':
      return <FailedStep flow={flow} operation={step.operation} error={step.error} />;
    case 'exported':
      return <ExportedStep flow={flow} backup={step.backup} isShared={step.isShared} />;
    case 'opened':
      return <PreviewStep flow={flow} preview={step.preview} />;
    case 'restored':
      return <RestoredStep flow={flow} result={step.result} />;
  }
}

function CurrentStep({ flow }: BackupSheetProps): React.JSX.Element | null {
  const step = useStore(flow.store, (state) => state.step);
  // The last step stays on screen while the sheet closes.
  const [visibleStep, setVisibleStep] = useState(step);
  if (step !== null && step !== visibleStep) setVisibleStep(step);

  return visibleStep && renderStep(flow, visibleStep);
}

export function BackupSheet({ flow }: BackupSheetProps): React.JSX.Element {
  const isOpen = useStore(flow.store, (state) => state.step !== null);

  return (
    <Sheet isOpen={isOpen} onClose={flow.closeStep}>
      <SheetContent>
        <CurrentStep flow={flow} />
      </SheetContent>
    </Sheet>
  );
}
