import { AxiosError } from 'axios';
import { apiAxios, configureApiClient } from '@/services/api/client';

const API_URL = 'http://api.test';

configureApiClient(API_URL);

/** A reply that the API refuses with `code`. */
export function createErrorReply(status, code, details = {}) {
  return { errorStatus: status, code, message: code, ...details };
}

/**
 * Answers the app's requests from `replies`, keyed by "METHOD /path". A reply is
 * a body or a function of the request. Returns the list of requests received.
 */
export function mockApi(replies) {
  const requests = [];
  apiAxios.defaults.adapter = async (config) => {
    const url = new URL(config.url);
    const request = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    requests.push(request);
    const reply = replies[request.route] ?? createErrorReply(404, 'not_found');
    const data = typeof reply === 'function' ? await reply(request) : reply;
    const response = {
      config,
      data,
      status: data.errorStatus ?? 200,
      headers: {},
    };
    if (data.errorStatus)
      throw new AxiosError(data.code, undefined, config, undefined, response);
    return response;
  };
  return requests;
}
