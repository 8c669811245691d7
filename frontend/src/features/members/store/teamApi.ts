import {
  type CreateInviteRequest,
  type Grant,
  type IssuedInvite,
  issuedInviteSchema,
  type Team,
  teamSchema,
} from '@aboio/domain/members';
import { z } from 'zod';

import { appApi, defineFarmMutation, defineFarmQuery, type FarmEndpointContext } from '@/store';

/** The team is stored only on the server, so no table's commit refreshes it. */
const TEAM_TAGS = ['Team'] as const;

interface MemberArgs {
  memberId: string;
}

interface InviteArgs {
  inviteId: string;
}

function getTeam({ client, farmId }: FarmEndpointContext): Promise<Team> {
  return client.request({ url: `/farms/${farmId}/members` }, teamSchema);
}

function updateMember(
  { client, farmId }: FarmEndpointContext,
  { memberId, ...data }: MemberArgs & Grant,
): Promise<unknown> {
  return client.request(
    { method: 'PUT', url: `/farms/${farmId}/members/${memberId}`, data },
    z.unknown(),
  );
}

function removeMember(
  { client, farmId }: FarmEndpointContext,
  { memberId }: MemberArgs,
): Promise<unknown> {
  return client.request(
    { method: 'DELETE', url: `/farms/${farmId}/members/${memberId}` },
    z.unknown(),
  );
}

function createInvite(
  { client, farmId }: FarmEndpointContext,
  data: CreateInviteRequest,
): Promise<IssuedInvite> {
  return client.request(
    { method: 'POST', url: `/farms/${farmId}/invites`, data },
    issuedInviteSchema,
  );
}

function resendInvite(
  { client, farmId }: FarmEndpointContext,
  { inviteId }: InviteArgs,
): Promise<IssuedInvite> {
  return client.request(
    { method: 'POST', url: `/farms/${farmId}/invites/${inviteId}/resend` },
    issuedInviteSchema,
  );
}

function cancelInvite(
  { client, farmId }: FarmEndpointContext,
  { inviteId }: InviteArgs,
): Promise<unknown> {
  return client.request(
    { method: 'DELETE', url: `/farms/${farmId}/invites/${inviteId}` },
    z.unknown(),
  );
}

export const {
  useGetTeamQuery,
  useLazyGetTeamQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useCreateInviteMutation,
  useResendInviteMutation,
  useCancelInviteMutation,
} = appApi.enhanceEndpoints({ addTagTypes: TEAM_TAGS }).injectEndpoints({
  endpoints: (build) => {
    const invalidatesTags = TEAM_TAGS;
    return {
      getTeam: build.query({ ...defineFarmQuery(getTeam, []), providesTags: TEAM_TAGS }),
      updateMember: build.mutation({ ...defineFarmMutation(updateMember), invalidatesTags }),
      removeMember: build.mutation({ ...defineFarmMutation(removeMember), invalidatesTags }),
      createInvite: build.mutation({ ...defineFarmMutation(createInvite), invalidatesTags }),
      resendInvite: build.mutation({ ...defineFarmMutation(resendInvite), invalidatesTags }),
      cancelInvite: build.mutation({ ...defineFarmMutation(cancelInvite), invalidatesTags }),
    };
  },
});
