import { FUNCTIONS_URL, HOST, PORTS } from '../../../dev/environment';

function getServicePattern(service) {
  return `http://${HOST}:${PORTS[service]}/**`;
}

/** Fails every new request to `service`. Resolves to the function that restores it. */
export async function blockService({ page }, service) {
  await page.route(getServicePattern(service), (route) => route.abort());
  return () => page.unroute(getServicePattern(service));
}

/** Also ends the long poll in progress, so that no further snapshot arrives. */
export async function blockFirestore(app) {
  const restoreFirestore = await blockService(app, 'firestore');
  await app.page.evaluate(() => window.stop());
  return restoreFirestore;
}

/** Lets the server process the next call of `operation`, and loses its reply. */
export function dropNextReply({ page }, operation) {
  return page.route(
    `${FUNCTIONS_URL}/${operation}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
}

export async function blockOperation({ page }, operation) {
  const url = `${FUNCTIONS_URL}/${operation}`;
  await page.route(url, (route) => route.abort());
  return () => page.unroute(url);
}

/** Collects the names of the callables that the app calls from now on. */
export function recordCalls({ page }) {
  const names = [];
  page.on('request', (request) => {
    if (
      request.method() === 'POST' &&
      request.url().startsWith(FUNCTIONS_URL)
    ) {
      names.push(request.url().split('/').at(-1));
    }
  });
  return names;
}

/** Collects each document path and collection that the app asks Firestore for from now on. */
export function recordFirestoreTargets({ page }) {
  const targets = new Set();
  page.on('request', (request) => {
    const { port, pathname } = new URL(request.url());
    if (Number(port) !== PORTS.firestore) {
      return;
    }
    if (!pathname.endsWith('/Listen/channel')) {
      targets.add(pathname);
    }
    for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
      const target = name.endsWith('__data__') && JSON.parse(value).addTarget;
      if (target) {
        targets.add(
          target.documents?.documents[0].split('/documents/')[1] ??
            target.query.structuredQuery.from[0].collectionId
        );
      }
    }
  });
  return targets;
}
