import type { RejectedBoundary } from '@aboio/domain/geography/kml';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  EmptyView,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
  useToast,
} from '@/components/ui';
import { useIdSelection } from '@/features/herd/hooks/useIdSelection';
import { translateError } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { BoundaryPreview } from '../components/BoundaryPreview';
import { usePickBoundaryFile } from '../hooks/usePickBoundaryFile';
import type { BoundaryPlan } from '../services/importBoundaries';
import { useImportBoundariesMutation, usePlanBoundaryImportMutation } from '../store/paddocksApi';

interface Preview {
  fileName: string;
  plans: BoundaryPlan[];
  rejected: RejectedBoundary[];
}

export function PaddockImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const pickBoundaryFile = usePickBoundaryFile();
  const [planBoundaryImport] = usePlanBoundaryImportMutation();
  const [importBoundaries] = useImportBoundariesMutation();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const exclusion = useIdSelection();
  const boundaries = (preview?.plans ?? [])
    .filter(
      ({ action, boundary }) => action !== 'skip' && !exclusion.selectedIds.has(boundary.name),
    )
    .map(({ boundary }) => boundary);

  async function previewFile(): Promise<void> {
    try {
      const file = await pickBoundaryFile();
      if (file) {
        const plans = await planBoundaryImport({ farmId, boundaries: file.boundaries }).unwrap();
        setPreview({ fileName: file.name, plans, rejected: file.rejected });
        exclusion.clearIds();
        setErrorMessage(null);
      }
    } catch (error) {
      setPreview(null);
      setErrorMessage(translateError(error));
    }
  }

  async function saveBoundaries(): Promise<void> {
    await importBoundaries({ farmId, boundaries }).unwrap();
    navigation.goBack();
    showToast({ message: t('paddocks.import.done', { count: boundaries.length }) });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(preview ? 'paddocks.import.previewTitle' : 'paddocks.import.title')}
        subtitle={preview?.fileName}
      />
      {preview ? (
        <BoundaryPreview {...preview} exclusion={exclusion} />
      ) : (
        <ScrollBody>
          <EmptyView
            icon="map-outline"
            title={t('paddocks.import.introTitle')}
            message={t('paddocks.import.introMessage')}
          />
        </ScrollBody>
      )}
      <ActionBar>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        {preview && boundaries.length === 0 && <Notice message={t('paddocks.import.nothingNew')} />}
        {boundaries.length > 0 ? (
          <Button
            label={t('paddocks.import.submit', { count: boundaries.length })}
            onPress={saveBoundaries}
          />
        ) : (
          <Button
            icon="document-outline"
            label={t('paddocks.import.pickFile')}
            onPress={previewFile}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
