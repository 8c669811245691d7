import { getDateInTimeZone } from '@aboio/domain/calendar';
import { canGrant, type Invite } from '@aboio/domain/members';
import { canEdit } from '@aboio/domain/access';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  ActionSheet,
  ListRow,
  type SheetAction,
  Text,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDate } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useCanEdit, useToday } from '@/store';
import { colors } from '@/theme';

import { useCancelInviteMutation, useResendInviteMutation } from '../store/teamApi';

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const farm = useActiveFarm();
  const today = useToday();
  const isExpired = new Date(invite.expiresAt) <= useNow();
  const canResend = useCanEdit('members') && canGrant(farm.permissions, invite.permissions);
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();
  const [cancelInvite] = useCancelInviteMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inviteArgs = { farmId: farm.id, inviteId: invite.id };
  const expiryDate = getDateInTimeZone(new Date(invite.expiresAt), farm.timeZone);
  const expiry = isExpired
    ? t('members.invite.expired')
    : t('members.invite.expiry', { date: formatRelativeDate(expiryDate, today) });
  const roleLabel = t(`common.roles.${invite.role}`);

  const resendAction: SheetAction = {
    icon: 'paper-plane-outline',
    label: t('members.invite.resend'),
    description: t('members.invite.resendHint'),
    onPress: async () =>
      navigation.navigate('IssuedInvite', { invite: await resendInvite(inviteArgs).unwrap() }),
  };

  const cancelAction: SheetAction = {
    icon: 'close-circle-outline',
    label: t('members.invite.cancel'),
    isDestructive: true,
    async onPress() {
      const isConfirmed = await confirm({
        title: t('members.invite.cancelTitle'),
        message: t('members.invite.cancelMessage', { email: invite.email }),
        confirmLabel: t('members.invite.cancel'),
        cancelLabel: t('members.invite.keep'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await cancelInvite(inviteArgs).unwrap();
        showToast({ message: t('members.invite.cancelled') });
      }
    },
  };

  return (
    <>
      <ListRow
        icon="mail-outline"
        iconTone={isExpired ? 'error' : 'warning'}
        title={roleLabel}
        subtitle={invite.email}

        trailing={isResending ? <ActivityIndicator color={colors.brand.primary} /> : undefined}
        onPress={
          canEdit(farm.permissions, 'members') && !isResending
            ? () => setIsSheetOpen(true)
            : undefined
        }
      >
        <Text variant="caption" color={isExpired ? 'danger' : 'warning'}>
          {expiry}
        </Text>
      </ListRow>
      <ActionSheet
        isOpen={isSheetOpen}
        title={invite.email}
        subtitle={roleLabel}
        actions={canResend ? [resendAction, cancelAction] : [cancelAction]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
