import { api, buildListTags, extractResults } from './api';

/** What every screen needs to name people and tags. Screens read it through `store/directory`. */
export const directoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['me', ...buildListTags('members')],
    }),
    listMembers: build.query({
      query: () => ({ url: '/members' }),
      transformResponse: extractResults,
      providesTags: buildListTags('members'),
    }),
    listTags: build.query({
      query: () => ({ url: '/tags' }),
      transformResponse: extractResults,
      providesTags: buildListTags('tags'),
    }),
    getConversationCounts: build.query({
      query: () => ({ url: '/conversations/counts' }),
      providesTags: ['counts'],
    }),
  }),
});

export const { useGetMeQuery, useListMembersQuery, useListTagsQuery, useGetConversationCountsQuery } =
  directoryApi;
