import { api, CURSOR_PAGING } from './api';

const buildNoteTags = (conversationId) => [{ type: 'notes', id: conversationId }];
const invalidatesTags = (result, error, note) => buildNoteTags(note.conversationId);

export const { useListNotesInfiniteQuery, useCreateNoteMutation, useDeleteNoteMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listNotes: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: conversationId, pageParam: cursor }) => ({
          url: `/conversations/${conversationId}/notes`,
          params: { cursor },
        }),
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
