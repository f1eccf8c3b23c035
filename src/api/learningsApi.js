import { api, buildListTags, CURSOR_PAGING } from './api';

const LIST_TAGS = buildListTags('learnings');

/** Removes a reviewed learning from the list of its previous status, before the refetch. */
async function removeFromPreviousList({ learning }, { dispatch, queryFulfilled }) {
  // The caller reports a failure.
  const response = await queryFulfilled.catch(() => null);
  if (!response || response.data.status === learning.status) return;
  dispatch(
    api.util.updateQueryData('listLearnings', learning.status, ({ pages }) => {
      for (const page of pages) page.results = page.results.filter(({ id }) => id !== learning.id);
    }),
  );
}

const learningsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLearnings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: status, pageParam: cursor }) => ({ url: '/learnings', params: { status, cursor } }),
      providesTags: LIST_TAGS,
    }),
    countLearnings: build.query({
      query: () => ({ url: '/learnings/counts' }),
      providesTags: LIST_TAGS,
    }),
    createLearning: build.mutation({
      query: (data) => ({ method: 'POST', url: '/learnings', data }),
      invalidatesTags: LIST_TAGS,
    }),
    /** `action` is 'approve', 'reject' or 'reopen'. `changes` goes with 'approve'. */
    reviewLearning: build.mutation({
      query: ({ learning, action, changes = {} }) => ({
        method: 'POST',
        url: `/learnings/${learning.id}/${action}`,
        data: changes,
      }),
      onQueryStarted: removeFromPreviousList,
      invalidatesTags: (result) => (result ? LIST_TAGS : []),
    }),
  }),
});

export const {
  useListLearningsInfiniteQuery,
  useCountLearningsQuery,
  useCreateLearningMutation,
  useReviewLearningMutation,
} = learningsApi;
