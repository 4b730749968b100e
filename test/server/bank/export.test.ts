import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  exportPayments,
  rewriteMessage,
} from '../../../functions/src/bank/exportPayments';
import { buildPain001 } from '../../../ops/formats/pain001';
import { createTemporaryDirectory } from '../../unit/ops/support/temporaryDirectory';
import { createBank } from './support/bank';
import { runOps } from '../../support/commandLine';

let bank;
let paymentIds;
let documentsById;

beforeEach(async () => {
  bank = await createBank();
  paymentIds = await bank.releasePayments(3);
  documentsById = new Map();
});

async function writeMessage(message, instructions) {
  documentsById.set(message.id, buildPain001(message, instructions));
}

function listExportedIds(documents) {
  return [...documents]
    .flatMap((xml) => xml.match(/(?<=<EndToEndId>)\w+/g))
    .sort();
}

test('a second export holds only the payments released since the first', async () => {
  await exportPayments(bank.context, writeMessage);
  documentsById.clear();
  const laterIds = await bank.releasePayments(2);
  await exportPayments(bank.context, writeMessage);
  expect(listExportedIds(documentsById.values())).toEqual(laterIds);
});

test('an export with nothing new creates no message', async () => {
  await exportPayments(bank.context, writeMessage);
  expect(await exportPayments(bank.context, writeMessage)).toEqual({
    createdMessages: [],
    recoveredMessages: [],
  });
});

test('concurrent exports put each payment into one message', async () => {
  await Promise.all([
    exportPayments(bank.context, writeMessage),
    exportPayments(bank.context, writeMessage),
  ]);
  expect(listExportedIds(documentsById.values())).toEqual(paymentIds);
});

test('a message whose write failed is written unchanged by the next export', async () => {
  let lostDocument;
  const failWrite = async (message, instructions) => {
    lostDocument = buildPain001(message, instructions);
    throw new Error('Disk full');
  };
  await expect(exportPayments(bank.context, failWrite)).rejects.toThrow(
    'Disk full'
  );
  await exportPayments(bank.context, writeMessage);
  expect([...documentsById.values()]).toEqual([lostDocument]);
});

test('an unknown message cannot be rewritten', async () => {
  await expect(
    rewriteMessage(bank.context, 'f'.repeat(32), writeMessage)
  ).rejects.toThrow('No message has id=');
});

test('payments beyond the size of one message go into another', async () => {
  paymentIds.push(...(await bank.releasePayments(500)));
  await exportPayments(bank.context, writeMessage);
  expect(documentsById.size).toBe(2);
  expect(listExportedIds(documentsById.values())).toEqual(paymentIds);
});

test.each(['before', 'after'])(
  'killed %s its file appears and run again, the command leaves each payment in one file',
  async (killPoint) => {
    const outputDirectory = createTemporaryDirectory();
    const commandArguments = ['payments', 'export', '-o', outputDirectory];

    const { signal } = await runOps(bank.context, commandArguments, {
      NODE_OPTIONS: '--require ./test/server/bank/support/killOnRename.js',
      KILL_POINT: killPoint,
    });
    await runOps(bank.context, commandArguments);

    const documents = readdirSync(outputDirectory)
      .filter((fileName) => fileName.endsWith('.xml'))
      .map((fileName) => readFileSync(join(outputDirectory, fileName), 'utf8'));
    expect(signal).toBe('SIGKILL');
    expect(listExportedIds(documents)).toEqual(paymentIds);
  }
);
