import { Readable } from 'node:stream';

export function mapConcurrently(items, concurrency, mapItem) {
  return Readable.from(items)
    .map(mapItem, { concurrency, highWaterMark: items.length })
    .toArray();
}
