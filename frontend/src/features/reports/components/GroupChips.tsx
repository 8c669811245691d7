import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';

import type { ReportGroup } from '../model';

interface GroupChipsProps {
  groups: ReportGroup[];
  /** Null shows every group. */
  value: ReportGroup | null;
  onChange: (value: ReportGroup | null) => void;
}

export function GroupChips({ groups, value, onChange }: GroupChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {groups.map((group) => (
        <Chip
          key={group}
          role="checkbox"
          label={t(`reports.groups.${group}`)}
          icon={group === value ? 'checkmark' : undefined}
          isSelected={group === value}
          onPress={() => onChange(group === value ? null : group)}
        />
      ))}
    </ChipRow>
  );
}
