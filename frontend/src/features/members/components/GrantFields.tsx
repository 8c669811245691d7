import { DEFAULT_PERMISSIONS, MODULES } from '@aboio/domain/access';
import {
  clampPermissions,
  type Grant,
  grantSchema,
  listGrantableLevels,
} from '@aboio/domain/members';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Field, RowGroup, SegmentedControl } from '@/components/ui';
import { useActiveFarm } from '@/store';

import { ModuleRow } from './ModuleRow';

/** Needs a `FormProvider` above it. It offers only the levels that the user holds. */
export function GrantFields(): ReactNode {
  const { t } = useTranslation();
  const heldPermissions = useActiveFarm().permissions;
  const { field: role } = useController<Grant, 'role'>({ name: 'role' });
  const { field: permissions } = useController<Grant, 'permissions'>({ name: 'permissions' });

  function selectRole(newRole: Grant['role']): void {
    role.onChange(newRole);
    permissions.onChange(clampPermissions(heldPermissions, DEFAULT_PERMISSIONS[newRole]));
  }

  return (
    <>
      <Field label={t('members.role')} hint={t(`members.roleHints.${role.value}`)}>
        <View
          role="radiogroup"
          aria-label={t('members.role')}
          className="-my-1 flex-row flex-wrap gap-x-2"
        >
          {grantSchema.shape.role.options.map((option) => (
            <Chip
              key={option}
              label={t(`common.roles.${option}`)}
              icon={option === role.value ? 'checkmark' : undefined}
              isSelected={option === role.value}
              onPress={() => selectRole(option)}
            />
          ))}
        </View>
      </Field>
      <Field label={t('members.permissions')}>
        <RowGroup>
          {MODULES.filter((module) => heldPermissions[module] !== 'none').map((module) => (
            <View
              key={module}
              role="group"
              aria-label={t(`members.modules.${module}.name`)}
              className="pb-4"
            >
              <ModuleRow module={module} hasAccess={permissions.value[module] !== 'none'} />
              <SegmentedControl
                surface="page"
                options={listGrantableLevels(heldPermissions[module]).map((level) => ({
                  value: level,
                  label: t(`members.levels.${level}`),
                }))}
                value={permissions.value[module]}
                onChange={(level) =>
                  permissions.onChange({ ...permissions.value, [module]: level })
                }
              />
            </View>
          ))}
        </RowGroup>
      </Field>
    </>
  );
}
