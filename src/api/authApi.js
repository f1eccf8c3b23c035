import { api } from './api';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      query: (email) => ({ method: 'POST', url: '/auth/code/request', data: { email } }),
    }),
    verifyCode: build.mutation({
      query: ({ email, code }) => ({ method: 'POST', url: '/auth/code/verify', data: { email, code } }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;
