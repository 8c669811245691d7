import { type Sheet, suggestSettings, suggestSheet } from '@aboio/domain/herdImport';
import { usePreventRemove } from '@react-navigation/native';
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

/** The steps after a file is read. The current one follows from the state of the two requests. */
export function WorkbookSteps({ workbook, onChangeFile }: WorkbookStepsProps): ReactNode {
  const farmId = useActiveFarmId();
  const [source, setSource] = useState(() => suggestSource(workbook.sheets));
  const [progress, setProgress] = useState(0);
  const [previewImport, preview] = usePreviewImportMutation();
  const [importSheet, result] = useImportSheetMutation();
  const stepProps = { fileName: workbook.fileName, source };

  function editSource(editedSource: ImportSource): void {
    setSource(editedSource);
    preview.reset();
    result.reset();
  }

  function previewSource(editedSource: ImportSource): Promise<unknown> {
    setSource(editedSource);
    return previewImport({ farmId, ...editedSource });
  }

  function startImport(): void {
    setProgress(0);
    void importSheet({ farmId, ...source, onProgress: setProgress });
  }

  // Going back returns to the previous step, and does nothing while rows are being written.
  usePreventRemove(!result.isSuccess, () => {
    if (!preview.isSuccess) {
      onChangeFile();
    } else if (!result.isLoading) {
      editSource(source);
    }
  });

  if (result.isSuccess) {
    const [nextSheet, ...laterSheets] = workbook.sheets.filter((sheet) => sheet !== source.sheet);
    return (
      <ResultStep
        {...stepProps}
        plan={result.data}
        onImportAnotherSheet={
          nextSheet && (() => editSource(suggestSource([nextSheet, ...laterSheets])))
        }
      />
    );
  }
  if (preview.isSuccess && result.isLoading) {
    return <ProgressStep {...stepProps} plan={preview.data} progress={progress} />;
  }
  if (preview.isSuccess) {
    return (
      <PreviewStep
        {...stepProps}
        plan={preview.data}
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
