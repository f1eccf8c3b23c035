import { api, buildListTags, extractResults } from './api';

function defineListQuery(resource, path) {
  return {
    query: () => ({ url: path }),
    transformResponse: extractResults,
    providesTags: buildListTags(resource),
  };
}

/** Creates an item, or changes the one with the given `id`. */
function defineSaveMutation(resource, path) {
  return {
    query: ({ id, ...data }) =>
      id ? { method: 'PATCH', url: `${path}/${id}`, data } : { method: 'POST', url: path, data },
    invalidatesTags: buildListTags(resource),
  };
}

function defineDeleteMutation(resource, path) {
  return {
    query: (id) => ({ method: 'DELETE', url: `${path}/${id}` }),
    invalidatesTags: buildListTags(resource),
  };
}

export const {
  useListTemplatesQuery,
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useListQuickRepliesQuery,
  useSaveQuickReplyMutation,
  useDeleteQuickReplyMutation,
  useSaveTagMutation,
  useDeleteTagMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.query(defineListQuery('templates', '/templates')),
    createTemplate: build.mutation(defineSaveMutation('templates', '/templates')),
    deleteTemplate: build.mutation(defineDeleteMutation('templates', '/templates')),
    listQuickReplies: build.query(defineListQuery('quickReplies', '/quick-replies')),
    saveQuickReply: build.mutation(defineSaveMutation('quickReplies', '/quick-replies')),
    deleteQuickReply: build.mutation(defineDeleteMutation('quickReplies', '/quick-replies')),
    saveTag: build.mutation(defineSaveMutation('tags', '/tags')),
    deleteTag: build.mutation(defineDeleteMutation('tags', '/tags')),
  }),
});
