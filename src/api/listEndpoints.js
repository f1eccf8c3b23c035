import { buildListTags, extractResults } from './api';

/** The query of an unpaged list. */
export function defineListQuery(resource, path) {
  return {
    query: () => ({ url: path }),
    transformResponse: extractResults,
    providesTags: buildListTags(resource),
  };
}

/** Changes the item `itemId`, or creates one when `itemId` is undefined. Call it through `useSaveItem`. */
export function defineSaveMutation(resource, path) {
  return {
    query: ({ itemId, ...data }) =>
      itemId ? { method: 'PATCH', url: `${path}/${itemId}`, data } : { method: 'POST', url: path, data },
    invalidatesTags: buildListTags(resource),
  };
}

export function defineDeleteMutation(resource, path) {
  return {
    query: (id) => ({ method: 'DELETE', url: `${path}/${id}` }),
    invalidatesTags: buildListTags(resource),
  };
}
