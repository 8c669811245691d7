import { canEdit, canView, type Permissions } from '@aboio/domain/access';
import type { InvitePreview, IssuedInvite, Member } from '@aboio/domain/members';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { InviteAccountScreen } from './screens/InviteAccountScreen';
import { InviteCodeScreen } from './screens/InviteCodeScreen';
import { IssuedInviteScreen } from './screens/IssuedInviteScreen';
import { JoinFarmScreen } from './screens/JoinFarmScreen';
import { MemberScreen } from './screens/MemberScreen';
import { NewInviteScreen } from './screens/NewInviteScreen';
import { TeamScreen } from './screens/TeamScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Team: undefined;
    Member: { member: Member };
    NewInvite: undefined;
    IssuedInvite: { invite: IssuedInvite };
    JoinFarm: undefined;
    InviteCode: undefined;
    InviteAccount: { code: string; preview: InvitePreview };
  }
}

function canViewTeam(permissions: Permissions): boolean {
  return canView(permissions, 'members');
}

function canEditTeam(permissions: Permissions): boolean {
  return canEdit(permissions, 'members');
}

export const membersFeature: Feature = {
  screens: [
    { name: 'Team', component: TeamScreen, isAllowed: canViewTeam },
    { name: 'Member', component: MemberScreen, isAllowed: canViewTeam },
    { name: 'NewInvite', component: NewInviteScreen, isAllowed: canEditTeam },
    { name: 'IssuedInvite', component: IssuedInviteScreen, isAllowed: canEditTeam },
    { name: 'JoinFarm', component: JoinFarmScreen, scope: 'account' },
    { name: 'InviteCode', component: InviteCodeScreen, scope: 'signedOut' },
    { name: 'InviteAccount', component: InviteAccountScreen, scope: 'signedOut' },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('members.title'),
      description: t('members.description'),
      icon: 'people-outline',
      routeName: 'Team',
    },
  ],
};
