import { api, extractResults } from './api';

const buildNoteTags = (conversationId) => [{ type: 'notes', id: conversationId }];
const invalidatesTags = (result, error, note) => buildNoteTags(note.conversationId);

export const { useListNotesQuery, useCreateNoteMutation, useDeleteNoteMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.query({
      query: (conversationId) => ({ url: `/conversations/${conversationId}/notes` }),
      transformResponse: extractResults,
      providesTags: (result, error, conversationId) => buildNoteTags(conversationId),
    }),
    createNote: build.mutation({
      query: ({ conversationId, ...data }) => ({
        method: 'POST',
        url: `/conversations/${conversationId}/notes`,
        data,
      }),
      invalidatesTags,
    }),
    deleteNote: build.mutation({
      query: ({ id }) => ({ method: 'DELETE', url: `/notes/${id}` }),
      invalidatesTags,
    }),
  }),
});
