import { conversationsReceived } from '../store/conversations/slice';
import { bindDispatchToEpoch } from '../store/sync/epoch';
import { api } from './api';

async function mergeConversation(_argument, { dispatch, getState, queryFulfilled }) {
  const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
  // The caller reports a failure.
  const response = await queryFulfilled.catch(() => null);
  if (response) dispatchInEpoch(conversationsReceived([response.data]));
}

function buildActivityTags(conversationId) {
  return [{ type: 'assistantRequests', id: conversationId }];
}

const assistantApi = api.injectEndpoints({
  endpoints: (build) => ({
    pauseAssistant: build.mutation({
      query: ({ conversationId, hours }) => ({
        method: 'POST',
        url: `/conversations/${conversationId}/pause`,
        data: { hours },
      }),
      onQueryStarted: mergeConversation,
    }),
    resumeAssistant: build.mutation({
      query: (conversationId) => ({ method: 'POST', url: `/conversations/${conversationId}/resume` }),
      onQueryStarted: mergeConversation,
    }),
    askAssistant: build.mutation({
      query: ({ conversationId, ...data }) => ({
        method: 'POST',
        url: `/conversations/${conversationId}/ask-assistant`,
        data,
      }),
      invalidatesTags: (_result, _error, { conversationId }) => buildActivityTags(conversationId),
    }),
    getAssistantActivity: build.query({
      query: (conversationId) => ({ url: `/conversations/${conversationId}/assistant-activity` }),
      transformResponse: (response) => response.request,
      providesTags: (_result, _error, conversationId) => buildActivityTags(conversationId),
    }),
    updateAssistantSettings: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/assistant/settings', data }),
      invalidatesTags: ['me'],
    }),
  }),
});

export const {
  usePauseAssistantMutation,
  useResumeAssistantMutation,
  useAskAssistantMutation,
  useGetAssistantActivityQuery,
  useUpdateAssistantSettingsMutation,
} = assistantApi;
