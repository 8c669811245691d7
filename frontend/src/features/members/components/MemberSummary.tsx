import { MODULES } from '@aboio/domain/access';
import type { Member } from '@aboio/domain/members';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  StatusPill,
} from '@/components/ui';
import { PersonCard } from '@/features/auth/components/PersonCard';

import { ModuleRow } from './ModuleRow';

const LEVEL_TONES = { none: 'neutral', view: 'info', edit: 'success' } as const;

export function MemberSummary({
  member,
  children,
}: PropsWithChildren<{ member: Member }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('members.member.title')} />
      <ScrollBody>
        <PersonCard name={member.name} email={member.email}>
          <StatusPill tone="success" label={t(`common.roles.${member.role}`)} />
        </PersonCard>
        <SectionLabel title={t('members.permissions')} />
        <RowGroup>
          {MODULES.map((module) => {
            const level = member.permissions[module];
            return (
              <ModuleRow
                key={module}
                module={module}
                hasAccess={level !== 'none'}
                trailing={
                  <StatusPill tone={LEVEL_TONES[level]} label={t(`members.heldLevels.${level}`)} />
                }
              />
            );
          })}
        </RowGroup>
        {children}
      </ScrollBody>
    </Screen>
  );
}
