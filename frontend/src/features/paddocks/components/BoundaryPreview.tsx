import { convertToCoordinates, getBounds } from '@aboio/domain/geography';
import type { RejectedBoundary } from '@aboio/domain/geography/kml';
import { compareNaturally } from '@aboio/domain/text';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  CardList,
  ListRow,
  MetricRow,
  MetricTile,
  Notice,
  StatusPill,
  Text,
} from '@/components/ui';
import type { IdSelection } from '@/features/herd/hooks/useIdSelection';
import { formatCount, formatHectares } from '@/i18n';
import { colors, type Tone } from '@/theme';

import type { BoundaryPlan } from '../services/importBoundaries';
import { StaticMap } from './map/StaticMap';
import { PolygonThumbnail } from './PolygonThumbnail';

const ACTION_TONES: Record<BoundaryPlan['action'], Tone> = {
  create: 'success',
  update: 'info',
  skip: 'neutral',
};

interface BoundaryPreviewProps {
  plans: BoundaryPlan[];
  rejected: RejectedBoundary[];
  /** The names of the boundaries that the user unchecked. */
  exclusion: IdSelection;
}

interface PreviewRowProps {
  item: BoundaryPlan | RejectedBoundary;
  exclusion: IdSelection;
}

function PreviewRow({ item, exclusion }: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  if ('reason' in item) {
    return (
      <ListRow
        icon="alert-circle-outline"
        iconTone="error"
        title={item.name}
        subtitle={t(`paddocks.import.rejections.${item.reason}`)}
        subtitleColor="danger"
      />
    );
  }
  const tone = ACTION_TONES[item.action];
  return (
    <ListRow
      leading={<PolygonThumbnail polygon={item.boundary.polygon} tone={tone} />}
      title={item.boundary.name}
      isChecked={!exclusion.selectedIds.has(item.boundary.name)}
      onPress={() => exclusion.toggleId(item.boundary.name)}
      subtitle={formatHectares(item.boundary.areaHa)}
      trailing={<StatusPill label={t(`paddocks.import.actions.${item.action}`)} tone={tone} />}
    />
  );
}

function PreviewMap({ plans }: { plans: BoundaryPlan[] }): ReactNode {
  const { t } = useTranslation();
  const totalAreaHa = sumBy(plans, ({ boundary }) => boundary.areaHa);
  const shapes = plans.map(({ boundary: { name, polygon }, action }) => ({
    id: name,
    polygon,
    fillColor: colors[ACTION_TONES[action]].border,
  }));
  const bounds = getBounds(shapes.flatMap(({ polygon }) => polygon.map(convertToCoordinates)));
  return (
    <Card
      title={t('paddocks.count', { count: plans.length })}
      accessory={<StatusPill tone="success" label={formatHectares(totalAreaHa)} />}
    >
      <View className="h-48">
        <StaticMap bounds={bounds} shapes={shapes} labels={[]} />
      </View>
    </Card>
  );
}

export function BoundaryPreview({ plans, rejected, exclusion }: BoundaryPreviewProps): ReactNode {
  const { t } = useTranslation();
  const checkedPlans = plans.filter(({ boundary }) => !exclusion.selectedIds.has(boundary.name));
  const createCount = checkedPlans.filter(({ action }) => action === 'create').length;
  const updateCount = checkedPlans.filter(({ action }) => action === 'update').length;
  const sortedPlans = [...plans].sort((left, right) =>
    compareNaturally(left.boundary.name, right.boundary.name),
  );

  const header = (
    <>
      <MetricRow>
        <MetricTile label={t('paddocks.import.created')} value={formatCount(createCount)} />
        <MetricTile label={t('paddocks.import.updated')} value={formatCount(updateCount)} />
        <MetricTile
          label={t('paddocks.import.rejected')}
          value={formatCount(rejected.length)}
          color={rejected.length > 0 ? 'danger' : 'primary'}
        />
      </MetricRow>
      {checkedPlans.length > 0 && <PreviewMap plans={checkedPlans} />}
      {updateCount > 0 && <Notice message={t('paddocks.import.updateNote')} />}
      {plans.length > 1 && (
        <Text variant="helper" color="secondary">
          {t('paddocks.import.exclusionHint')}
        </Text>
      )}
    </>
  );
  return (
    <CardList
      items={[...rejected, ...sortedPlans]}
      getKey={(_item, index) => String(index)}
      renderItem={(item) => <PreviewRow item={item} exclusion={exclusion} />}
      header={header}
    />
  );
}
