import { measurePolygon } from '@aboio/domain/geography';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, StatusPill, Text, Touchable } from '@/components/ui';
import { formatCount, formatHectares } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import { createMapLayers } from '../mapLayers';
import type { PaddockSummary } from '../repositories/paddockRepository';
import { StaticMap } from './map/StaticMap';
import { PolygonSourceSheet } from './PolygonSourceSheet';

interface PolygonCardProps {
  paddock: PaddockSummary;
  canEdit: boolean;
}

export function PolygonCard({ paddock, canEdit }: PolygonCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const layers = useMemo(() => createMapLayers([paddock]), [paddock]);
  const measures = paddock.polygon && measurePolygon(paddock.polygon);

  const measuresPill = measures && (
    <StatusPill
      label={t('paddocks.polygon.measures', {
        area: formatHectares(measures.areaHa),
        perimeter: formatCount(measures.perimeterM),
      })}
    />
  );
  return (
    <Card title={t('herd.labels.polygon')}>
      {measures ? (
        <View className="h-36">
          <StaticMap {...layers} />
          <Touchable
            aria-label={t('paddocks.polygon.openMap')}
            onPress={() => navigation.navigate('PaddockMap', { paddockId: paddock.id })}
            className="absolute inset-0 active:bg-surface-card"
          />
        </View>
      ) : (
        <Text variant="helper" color="secondary">
          {t('paddocks.polygon.missing')}
        </Text>
      )}
      {measuresPill && <View className="mt-3 items-center">{measuresPill}</View>}
      {canEdit && (
        <Button
          variant="outline"
          icon="vector-polygon"
          label={t(measures ? 'paddocks.polygon.change' : 'paddocks.polygon.add')}
          onPress={() => setIsSheetOpen(true)}
          className="mt-3"
        />
      )}
      <PolygonSourceSheet
        paddock={paddock}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
