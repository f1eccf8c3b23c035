import { selectClockOffsetMs } from '../store/directory/selectors';
import { api, buildChangeTags, buildListTags, CURSOR_PAGING } from './api';
import { contactsApi } from './contactsApi';

function removeLead({ pages }, leadId) {
  for (const page of pages) page.results = page.results.filter(({ id }) => id !== leadId);
}

/** The cache updates that show `movedLead` in its new stage, in every query that holds it. */
function buildMoveUpdates(previousStage, movedLead) {
  const { updateQueryData } = leadsApi.util;
  return [
    updateQueryData('listLeads', previousStage, (list) => removeLead(list, movedLead.id)),
    updateQueryData('listLeads', movedLead.stage, (list) => {
      removeLead(list, movedLead.id);
      list.pages[0].results.unshift(movedLead);
    }),
    updateQueryData('getLeadCounts', undefined, (counts) => {
      counts[previousStage] -= 1;
      counts[movedLead.stage] += 1;
    }),
    contactsApi.util.updateQueryData('getContact', movedLead.contactId, (contact) => {
      contact.stage = movedLead.stage;
      contact.lead = movedLead;
    }),
  ];
}

const leadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLeads: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: stage, pageParam: cursor }) => ({ url: '/leads', params: { stage, cursor } }),
      providesTags: buildListTags('leads'),
    }),
    getLeadCounts: build.query({
      query: () => ({ url: '/leads/counts' }),
      providesTags: buildListTags('leads'),
    }),
    moveLead: build.mutation({
      // Moves are sent in order, so that an Undo cannot overtake its action.
      queryFn: ({ lead, stage }, { extra }, options, sendRequest) =>
        extra.runInOrder(`lead:${lead.id}`, () =>
          sendRequest({ method: 'PATCH', url: `/leads/${lead.id}`, data: { stage } }),
        ),
      invalidatesTags: (result, error, { lead }) => [
        'leads',
        ...buildChangeTags({ resource: 'contacts', id: lead.contactId }),
      ],
      onQueryStarted({ lead, stage }, { dispatch, getState, queryFulfilled }) {
        const stageChangedAt = new Date(Date.now() + selectClockOffsetMs(getState())).toISOString();
        const updates = buildMoveUpdates(lead.stage, { ...lead, stage, stageChangedAt });
        const patches = updates.map((update) => dispatch(update));
        queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
      },
    }),
  }),
});

export const { useListLeadsInfiniteQuery, useGetLeadCountsQuery, useMoveLeadMutation } = leadsApi;
