const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function matchApiPath(server, pathPattern) {
  return (url) => url.origin === server.url && pathPattern.test(url.pathname);
}

/** Leaves matching requests unanswered, for a loading or saving state. `page.unrouteAll()` ends it. */
export function holdRequests(page, server, pathPattern) {
  return page.route(matchApiPath(server, pathPattern), () => {});
}

/** Answers matching requests with an API error. `page.unrouteAll()` ends it. */
export function failRequests(
  page,
  server,
  pathPattern,
  status = 500,
  code = 'internal_error',
) {
  return page.route(matchApiPath(server, pathPattern), (route) =>
    route.fulfill({
      status,
      headers: CORS_HEADERS,
      json: { code, message: code },
    }),
  );
}

/** Makes the API unreachable while the app itself still loads; reload for the offline state. */
export function disconnectApi(page, server) {
  return page.route(matchApiPath(server, /./), (route) => route.abort());
}
