import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/ui';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { EditAnimalForm } from '../components/form/EditAnimalForm';
import { NewAnimalForm } from '../components/form/NewAnimalForm';
import { useFindAnimalRecordQuery } from '../store/animalsApi';

function EditAnimalScreen({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useFindAnimalRecordQuery({ farmId: useActiveFarmId(), animalId });

  if (!query.currentData) {
    return <RecordFallbackScreen title={t('herd.form.editTitle')} query={query} />;
  }
  return <EditAnimalForm animal={query.currentData} />;
}

export function AnimalFormScreen(): ReactNode {
  const { animalId, prefill } = useRouteParams('AnimalForm') ?? {};
  return animalId ? <EditAnimalScreen animalId={animalId} /> : <NewAnimalForm prefill={prefill} />;
}
