import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createExportFiles, shareCreatedFile, type CreatedFile } from '../../exports/createExportFiles';
import type { ExportOptions } from '../../exports/exportOptions';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbook, useServices } from '../../hooks/useRuntime';

export type ExportStep = 'creating' | 'sharing';

export interface ListedFile extends CreatedFile {
  wasOpened: boolean;
}

/** Creates and shares export files. One file opens the share sheet at once; several become `listedFiles`. */
export function useExportRun() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const dependencies = { logbook: useLogbook(), i18n, services };
  const showError = useErrorToast();
  const [step, setStep] = useState<ExportStep | null>(null);
  const [listedFiles, setListedFiles] = useState<ListedFile[]>([]);
  // A second press can arrive before the render that disables the button, and Android rejects a second share sheet.
  const isRunning = useRef(false);

  /** Returns undefined if `operation` fails or another step is running. */
  async function runStep<Result>(nextStep: ExportStep, operation: () => Promise<Result>): Promise<Result | undefined> {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    setStep(nextStep);
    try {
      return await operation();
    } catch (error) {
      showError(error, t(`exports.errors.${nextStep}`));
      return undefined;
    } finally {
      isRunning.current = false;
      setStep(null);
    }
  }

  function shareFile(createdFile: CreatedFile): Promise<void> {
    return runStep('sharing', async () => {
      await shareCreatedFile(dependencies, createdFile);
      setListedFiles((files) =>
        files.map((listed) => (listed === createdFile ? { ...listed, wasOpened: true } : listed)),
      );
    });
  }

  async function startExport(options: ExportOptions): Promise<void> {
    const createdFiles = await runStep('creating', async () => {
      // Building a document blocks the JavaScript thread, so the progress state must be drawn first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      return createExportFiles(dependencies, options);
    });
    if (!createdFiles?.[0]) return;
    services.haptics.playFeedback('success');
    if (createdFiles.length === 1) await shareFile(createdFiles[0]);
    else setListedFiles(createdFiles.map((createdFile) => ({ ...createdFile, wasOpened: false })));
  }

  return { step, listedFiles, startExport, shareFile, closeFileList: () => setListedFiles([]) };
}
