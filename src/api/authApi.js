import { api, extractResults } from './api';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      query: (email) => ({ method: 'POST', url: '/auth/code/request', data: { email } }),
    }),
    verifyCode: build.mutation({
      query: ({ email, code }) => ({ method: 'POST', url: '/auth/code/verify', data: { email, code } }),
    }),
    listIdentityProviders: build.query({
      query: () => ({ url: '/auth/providers' }),
      transformResponse: extractResults,
    }),
    redeemAuthorizationCode: build.mutation({
      query: ({ code, codeVerifier }) => ({
        method: 'POST',
        url: '/auth/providers/token',
        data: { code, codeVerifier },
      }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useListIdentityProvidersQuery,
  useRedeemAuthorizationCodeMutation,
} = authApi;
