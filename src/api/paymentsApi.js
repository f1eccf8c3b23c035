import { api, buildListTags, CURSOR_PAGING, extractResults } from './api';

const HISTORY_PAGE_SIZE = 10;

const paymentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPayments: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: contactId, pageParam: cursor }) => ({
        url: '/payments',
        params: { contactId, cursor, limit: HISTORY_PAGE_SIZE },
      }),
      providesTags: buildListTags('payments'),
    }),
    sendPaymentLink: build.mutation({
      query: (data) => ({ method: 'POST', url: '/payments/links', data }),
      invalidatesTags: buildListTags('payments'),
    }),
    listClasses: build.query({
      query: () => ({ url: '/classes' }),
      transformResponse: extractResults,
      providesTags: buildListTags('classes'),
    }),
    saveClass: build.mutation({
      query: ({ id, ...data }) =>
        id ? { method: 'PATCH', url: `/classes/${id}`, data } : { method: 'POST', url: '/classes', data },
      invalidatesTags: buildListTags('classes'),
    }),
    deleteClass: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/classes/${id}` }),
      invalidatesTags: buildListTags('classes'),
    }),
  }),
});

export const {
  useListPaymentsInfiniteQuery,
  useSendPaymentLinkMutation,
  useListClassesQuery,
  useSaveClassMutation,
  useDeleteClassMutation,
} = paymentsApi;
