import {
  suggestSettings,
  suggestSheet,
  type ImportPlan,
  type Sheet,
} from '@aboio/domain/herdImport';
import { usePreventRemove } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useActiveFarmId } from '@/store';

import type { ImportSource } from '../services/importSheet';
import type { Workbook } from '../services/readWorkbook';
import { useImportSheetMutation, usePreviewImportMutation } from '../store/herdImportApi';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

interface WorkbookStepsProps {
  workbook: Workbook;
  onChangeFile: () => void;
}

function suggestSource(sheets: [Sheet, ...Sheet[]]): ImportSource {
  const sheet = suggestSheet(sheets);
  return { sheet, settings: suggestSettings(sheet) };
}

/** The steps after a file is read. The current one follows from the plan and the import request. */
export function WorkbookSteps({ workbook, onChangeFile }: WorkbookStepsProps): ReactNode {
  const farmId = useActiveFarmId();
  const [source, setSource] = useState(() => suggestSource(workbook.sheets));
  // Kept while a changed setting is previewed, so that the columns step does not flash.
  const [plan, setPlan] = useState<ImportPlan>();
  const [importedSheets, setImportedSheets] = useState<Sheet[]>([]);
  const [progress, setProgress] = useState(0);
  const [previewImport, preview] = usePreviewImportMutation();
  const [importSheet, result] = useImportSheetMutation();
  const stepProps = { fileName: workbook.fileName, source };

  function editSource(editedSource: ImportSource): void {
    setSource(editedSource);
    setPlan(undefined);
    preview.reset();
    result.reset();
  }

  async function previewSource(editedSource: ImportSource): Promise<void> {
    const { data } = await previewImport({ farmId, ...editedSource });
    setSource(editedSource);
    setPlan(data);
  }

  function openNextSheet(remainingSheets: [Sheet, ...Sheet[]]): void {
    setImportedSheets([...importedSheets, source.sheet]);
    editSource(suggestSource(remainingSheets));
  }

  function startImport(): void {
    setProgress(0);
    void importSheet({ farmId, ...source, onProgress: setProgress });
  }

  // Going back returns to the previous step, and does nothing while rows are being written.
  usePreventRemove(!result.isSuccess, () => {
    if (!plan) {
      onChangeFile();
    } else if (!result.isLoading) {
      editSource(source);
    }
  });

  if (result.isSuccess) {
    const [nextSheet, ...laterSheets] = without(workbook.sheets, source.sheet, ...importedSheets);
    return (
      <ResultStep
        {...stepProps}
        plan={result.data}
        onImportAnotherSheet={nextSheet && (() => openNextSheet([nextSheet, ...laterSheets]))}
      />
    );
  }
  if (plan && result.isLoading) {
    return <ProgressStep {...stepProps} plan={plan} progress={progress} />;
  }
  if (plan) {
    return (
      <PreviewStep
        {...stepProps}
        plan={plan}
        error={result.error}
        onEdit={editSource}
        onPreview={previewSource}
        onSubmit={startImport}
      />
    );
  }
  return (
    <ColumnsStep
      workbook={workbook}
      source={source}
      error={preview.error}
      onChange={editSource}
      onSubmit={previewSource}
    />
  );
}
