/** Answers GET /notices with a reply that makes the inbox throw while it renders. */
export function sendMalformedNotices(page, server) {
  return page.route(`${server.url}/notices`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { items: [null] },
    }),
  );
}
