import { create } from 'axios';

const TIMEOUT_MS = 15_000;

/** @returns {import('./types').ApiError} */
function normalizeError({ response, code, message }) {
  if (response)
    return { code: `http_${response.status}`, message, ...parseErrorBody(response), status: response.status };
  const codes = { ECONNABORTED: 'timeout', ETIMEDOUT: 'timeout', ERR_CANCELED: 'canceled' };
  return { status: 0, code: codes[code] ?? 'network_error', message };
}

// A proxy in front of the server answers with its own HTML page.
function parseErrorBody({ data }) {
  return data?.code ? data : {};
}

/** Returns `request(axiosConfig)`, which resolves to the response body or rejects with an ApiError. */
export function createHttpClient({ apiUrl, adapter, getToken, onUnauthorized }) {
  const client = create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter });

  return async function request(config) {
    const token = getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      return (await client.request({ ...config, headers })).data;
    } catch (error) {
      // A late 401 for an earlier token says nothing about the current session.
      if (error.response?.status === 401 && token && token === getToken()) onUnauthorized();
      throw normalizeError(error);
    }
  };
}
