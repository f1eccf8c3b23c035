import { api, buildListTags } from './api';
import { defineListQuery } from './listEndpoints';

/** What every screen needs to name people and tags. Screens read it through `store/directory`. */
export const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['me', ...buildListTags('members')],
    }),
    listMembers: build.query(defineListQuery('members', '/members')),
    listTags: build.query(defineListQuery('tags', '/tags')),
    getConversationCounts: build.query({
      query: () => ({ url: '/conversations/counts' }),
      providesTags: ['counts'],
    }),
  }),
});

export const { useGetMeQuery, useListMembersQuery, useListTagsQuery, useGetConversationCountsQuery } =
  directoryApi;
