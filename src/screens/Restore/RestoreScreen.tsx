import { useState, type ReactElement } from 'react';
import type { Backup } from '../../backup/backupFormat';
import type { MergeCounts } from '../../backup/mergeBackup';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

type Step =
  | { name: 'file' }
  | { name: 'preview'; backup: Backup; fileName: string }
  | { name: 'result'; counts: MergeCounts };

export function RestoreScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'file' });
  switch (step.name) {
    case 'file':
      return (
        <FileStep
          onRead={(backup, fileName) =>
            setStep({ name: 'preview', backup, fileName })
          }
        />
      );
    case 'preview':
      return (
        <PreviewStep
          backup={step.backup}
          fileName={step.fileName}
          onDiscard={() => setStep({ name: 'file' })}
          onRestore={counts => setStep({ name: 'result', counts })}
        />
      );
    case 'result':
      return <ResultStep counts={step.counts} />;
  }
}
