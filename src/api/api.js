import { createApi } from '@reduxjs/toolkit/query/react';

/** The tag types. Each is also a `resource` of the server's `resource.changed` event. */
export const RESOURCES = [
  'me',
  'members',
  'tags',
  'counts',
  'notes',
  'quickReplies',
  'templates',
  'contacts',
  'leads',
  'payments',
  'classes',
  'metrics',
  'learnings',
  'assistantRequests',
];

/** The tags of a list. A change to any item of `resource` invalidates it. */
export function buildListTags(resource) {
  return [{ type: resource, id: 'LIST' }];
}

/** The tags that a change invalidates: one item and the lists, or everything when `id` is null. */
export function buildChangeTags({ resource, id }) {
  return id ? [{ type: resource, id }, ...buildListTags(resource)] : [resource];
}

/** `infiniteQueryOptions` for an endpoint that returns `{results, nextCursor}`. */
export const CURSOR_PAGING = { initialPageParam: '', getNextPageParam: (page) => page.nextCursor };

export function extractResults(response) {
  return response.results;
}

async function sendRequest(config, { extra, signal }) {
  try {
    return { data: await extra.request({ ...config, signal }) };
  } catch (error) {
    return { error };
  }
}

/** Areas add their endpoints with `injectEndpoints`. A `query` returns an axios request config. */
export const api = createApi({ baseQuery: sendRequest, tagTypes: RESOURCES, endpoints: () => ({}) });
