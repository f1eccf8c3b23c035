import { api, buildListTags } from './api';

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHomeMetrics: build.query({
      query: () => ({ url: '/home/metrics' }),
      // 'counts' is invalidated once per burst of conversation changes, which include each new lead.
      providesTags: [...buildListTags('metrics'), 'counts'],
    }),
  }),
});

export const { useGetHomeMetricsQuery } = homeApi;
