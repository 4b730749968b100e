import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  storeQuotes,
  updateRatesFromUrl,
} from '../../../functions/src/bank/rates';
import { getCollections } from '../../../functions/src/core/collections';
import { createIsolatedContext } from '../../support/isolatedContext';
import { buildEcbXml } from '../../unit/ops/support/ecbBuilder';

const STORED_QUOTES = {
  USD: { rate: '1.10', date: '2026-03-30' },
  UAH: { rate: '48.25', date: '2026-03-30' },
};
const FEED = buildEcbXml({ '2026-03-31': { USD: '1.20' } });

let context;
let server;
let url;

beforeEach(async () => {
  context = createIsolatedContext();
  await storeQuotes(context, STORED_QUOTES);
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}/rates.xml`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function setResponse(status, body) {
  server.on('request', (_request, response) =>
    response.writeHead(status).end(body)
  );
}

async function readQuotes() {
  return (await getCollections(context.db).latestRates.get()).data().quotes;
}

test("an update stores the feed's rates and keeps other currencies", async () => {
  setResponse(200, FEED);
  await updateRatesFromUrl(context, url);
  expect(await readQuotes()).toEqual({
    ...STORED_QUOTES,
    USD: { rate: '1.20', date: '2026-03-31' },
  });
});

test.each([
  ['an error status', 503, FEED, 'HTTP status 503'],
  ['a truncated feed', 200, FEED.slice(0, -30), 'not well-formed XML'],
  [
    'a future date',
    200,
    FEED.replace('2026-03-31', '2999-03-31'),
    'in the future',
  ],
])('%s keeps the last rates', async (_name, status, body, expectedMessage) => {
  setResponse(status, body);
  await expect(updateRatesFromUrl(context, url)).rejects.toThrow(
    expectedMessage
  );
  expect(await readQuotes()).toEqual(STORED_QUOTES);
});

test('a source that never answers times out', async () => {
  await expect(updateRatesFromUrl(context, url, 50)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('an older quote does not replace a newer one', async () => {
  await storeQuotes(context, { USD: { rate: '1.05', date: '2026-03-27' } });
  expect(await readQuotes()).toEqual(STORED_QUOTES);
});

test('a quote of the same date corrects the stored one', async () => {
  await storeQuotes(context, { UAH: { rate: '48.52', date: '2026-03-30' } });
  expect((await readQuotes()).UAH.rate).toBe('48.52');
});
