import { api } from './api';
import { defineDeleteMutation, defineListQuery, defineSaveMutation } from './listEndpoints';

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
