import { RuleError } from '@aboio/domain/errors';
import type { Boundary } from '@aboio/domain/geography/kml';
import type { Paddock } from '@aboio/domain/herd';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, OptionSheet, type SheetAction, useConfirm, useToast } from '@/components/ui';
import { formatHectares } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { usePickBoundaryFile } from '../hooks/usePickBoundaryFile';
import { useSetPaddockPolygonMutation, useUpdatePaddockMutation } from '../store/paddocksApi';

interface PolygonSourceSheetProps {
  paddock: Paddock;
  isOpen: boolean;
  onClose: () => void;
}

export function PolygonSourceSheet({ paddock, ...sheetProps }: PolygonSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const pickBoundaryFile = usePickBoundaryFile();
  const [setPaddockPolygon] = useSetPaddockPolygonMutation();
  const [updatePaddock] = useUpdatePaddockMutation();
  const [candidates, setCandidates] = useState<Boundary[]>([]);
  const ids = { farmId: useActiveFarmId(), paddockId: paddock.id };

  async function applyBoundary(boundary: Boundary | undefined): Promise<void> {
    if (!boundary) {
      throw new RuleError('polygon_invalid');
    }
    await setPaddockPolygon({ ...ids, ...boundary }).unwrap();
    const { polygon, areaHa } = paddock;
    showToast({
      message: t('paddocks.polygon.saved'),
      onUndo: () => updatePaddock({ ...ids, polygon, areaHa }).unwrap(),
    });
  }

  async function importFile(): Promise<void> {
    const file = await pickBoundaryFile();
    if (file && file.boundaries.length > 1) {
      setCandidates(file.boundaries);
    } else if (file) {
      await applyBoundary(file.boundaries[0]);
    }
  }

  async function removePolygon(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('paddocks.polygon.removeTitle'),
      message: t('paddocks.polygon.removeMessage', { name: paddock.name }),
      confirmLabel: t('paddocks.polygon.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updatePaddock({ ...ids, polygon: null }).unwrap();
    }
  }

  const actions: SheetAction[] = [
    {
      icon: 'walk-outline',
      label: t('paddocks.fence.title'),
      description: t('paddocks.polygon.walkDescription'),
      onPress: () => navigation.navigate('FenceSurvey', { paddockId: paddock.id }),
    },
    {
      icon: 'document-outline',
      label: t('paddocks.polygon.useFile'),
      description: t('paddocks.polygon.fileDescription'),
      onPress: importFile,
    },
  ];
  if (paddock.polygon) {
    const label = t('paddocks.polygon.remove');
    actions.push({ icon: 'trash-outline', label, isDestructive: true, onPress: removePolygon });
  }

  return (
    <>
      <ActionSheet title={t('herd.labels.polygon')} actions={actions} {...sheetProps} />
      <OptionSheet
        isOpen={candidates.length > 0}
        title={t('paddocks.polygon.choose', { name: paddock.name })}
        options={candidates.map(({ name, areaHa }, index) => ({
          value: index,
          label: name,
          description: formatHectares(areaHa),
        }))}
        onSelect={(index) => applyBoundary(candidates[index]).catch(showError)}
        onClose={() => setCandidates([])}
      />
    </>
  );
}
