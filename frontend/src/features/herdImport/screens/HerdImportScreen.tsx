import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui';

import { FileStep } from '../components/FileStep';
import { WorkbookSteps } from '../components/WorkbookSteps';
import type { Workbook } from '../services/readWorkbook';

export function HerdImportScreen(): ReactNode {
  const [workbook, setWorkbook] = useState<Workbook | null>(null);
  return (
    <Screen>
      {workbook ? (
        <WorkbookSteps workbook={workbook} onChangeFile={() => setWorkbook(null)} />
      ) : (
        <FileStep onRead={setWorkbook} />
      )}
    </Screen>
  );
}
