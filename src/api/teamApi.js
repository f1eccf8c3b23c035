import { api, buildListTags } from './api';

const invalidatesTags = buildListTags('members');

/** The list of members is in `directoryApi`. */
const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateMe: build.mutation({
      query: ({ name }) => ({ method: 'PATCH', url: '/me', data: { name } }),
      invalidatesTags,
    }),
    inviteMember: build.mutation({
      query: (data) => ({ method: 'POST', url: '/members', data }),
      invalidatesTags,
    }),
    resendInvitation: build.mutation({
      query: (memberId) => ({ method: 'POST', url: `/members/${memberId}/resend-invitation` }),
    }),
    changeMemberRole: build.mutation({
      query: ({ memberId, role }) => ({ method: 'PATCH', url: `/members/${memberId}`, data: { role } }),
      invalidatesTags,
    }),
    removeMember: build.mutation({
      query: (memberId) => ({ method: 'DELETE', url: `/members/${memberId}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useUpdateMeMutation,
  useInviteMemberMutation,
  useResendInvitationMutation,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
} = teamApi;
