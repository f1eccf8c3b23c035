import { api } from './api';

export const { useSetDeviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{token, platform}`, or null to stop this session's pushes. */
    setDevice: build.mutation({
      query: (device) =>
        device ? { method: 'POST', url: '/devices', data: device } : { method: 'DELETE', url: '/devices' },
    }),
  }),
});
