import { api, buildListTags, CURSOR_PAGING } from './api';
import { defineDeleteMutation, defineListQuery, defineSaveMutation } from './listEndpoints';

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
    listClasses: build.query(defineListQuery('classes', '/classes')),
    saveClass: build.mutation(defineSaveMutation('classes', '/classes')),
    deleteClass: build.mutation(defineDeleteMutation('classes', '/classes')),
  }),
});

export const {
  useListPaymentsInfiniteQuery,
  useSendPaymentLinkMutation,
  useListClassesQuery,
  useSaveClassMutation,
  useDeleteClassMutation,
} = paymentsApi;
