import { api } from './api';

export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a cached response would hold the very URLs that have expired.
    renewMediaUrls: build.mutation({ query: (id) => ({ url: `/media/${id}` }) }),
    retryMediaDownload: build.mutation({ query: (id) => ({ method: 'POST', url: `/media/${id}/retry` }) }),
  }),
});

export const { useRenewMediaUrlsMutation, useRetryMediaDownloadMutation } = mediaApi;
