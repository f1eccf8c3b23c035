import { api, buildChangeTags, buildListTags, CURSOR_PAGING } from './api';

const buildContactChangeTags = (id) => [...buildChangeTags({ resource: 'contacts', id }), 'leads'];

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Each search is its own cache entry, so a slow response cannot replace that of a later search.
    listContacts: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({ url: '/contacts', params: { ...queryArg, cursor: pageParam } }),
      providesTags: buildListTags('contacts'),
    }),
    getContact: build.query({
      query: (id) => ({ url: `/contacts/${id}` }),
      providesTags: (contact, error, id) => [{ type: 'contacts', id }, ...buildListTags('payments')],
    }),
    lookUpPhone: build.query({
      query: (phone) => ({ url: '/contacts/phone-lookup', params: { phone } }),
      providesTags: buildListTags('contacts'),
    }),
    createContact: build.mutation({
      query: (data) => ({ method: 'POST', url: '/contacts', data }),
      invalidatesTags: [...buildListTags('contacts'), 'leads'],
    }),
    updateContact: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/contacts/${id}`, data }),
      invalidatesTags: (contact, error, { id }) => buildContactChangeTags(id),
      // The contact screen shows the saved values without waiting for its refetch.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const { data: contact } = await queryFulfilled.catch(() => ({}));
        if (contact) dispatch(contactsApi.util.updateQueryData('getContact', id, () => contact));
      },
    }),
    deleteContact: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/contacts/${id}` }),
      invalidatesTags: (result, error, id) => buildContactChangeTags(id),
    }),
  }),
});

export const {
  useListContactsInfiniteQuery,
  useGetContactQuery,
  useLookUpPhoneQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
} = contactsApi;
