import { Option, type Command } from 'commander';
import { sumBy } from 'es-toolkit';
import { join } from 'node:path';
import {
  exportPayments,
  listMessages,
  rewriteMessage,
  type ExportResult,
  type MessageWriter,
} from '../../functions/src/bank/exportPayments';
import type { PaymentMessage } from '../../functions/src/bank/records';
import { parseCount, parseMessageId, parsePath } from '../argumentParsers';
import type { ContextProvider } from '../connect';
import { prepareOutputDirectory, writeFileAtomically } from '../files';
import { buildPain001 } from '../formats/pain001';

const DEFAULT_LIST_LIMIT = 20;

interface OutputOptions {
  outputDirectory: string;
}

// No default: payments exported to a directory that nobody reads would never be paid.
function createOutputOption(): Option {
  return new Option(
    '-o, --output-directory <path>',
    'where to write <message-id>.xml'
  )
    .argParser(parsePath)
    .makeOptionMandatory();
}

async function createFileWriter(
  outputDirectory: string
): Promise<MessageWriter> {
  await prepareOutputDirectory(outputDirectory);
  return async (message, instructions) => {
    const path = join(outputDirectory, `${message.id}.xml`);
    await writeFileAtomically(path, buildPain001(message, instructions));
    console.log(path);
  };
}

function printExportSummary({
  createdMessages,
  recoveredMessages,
}: ExportResult): void {
  for (const { id } of recoveredMessages) {
    console.error(
      `Message ${id} was left unfinished by another export, which may also have written it. Submit it once.`
    );
  }
  const messages = [...recoveredMessages, ...createdMessages];
  const paymentCount = sumBy(messages, (message) => message.paymentCount);
  console.error(
    messages.length === 0
      ? 'No released payment is waiting for export.'
      : `Exported: payments ${paymentCount}, messages ${messages.length}.`
  );
}

function printMessage({
  id,
  createdAt,
  paymentCount,
  writtenAt,
}: PaymentMessage): void {
  const status = writtenAt === null ? 'unfinished' : 'written';
  console.log(
    `${id}  ${new Date(createdAt).toISOString()}  ${status}  payments ${paymentCount}`
  );
}

export function addPaymentCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const paymentsCommand = program
    .command('payments')
    .description('export released payments');

  paymentsCommand
    .command('export')
    .description(
      'write the payments not yet exported as pain.001.001.09, and print the paths'
    )
    .addOption(createOutputOption())
    .action(async ({ outputDirectory }: OutputOptions) => {
      const context = await getContext();
      printExportSummary(
        await exportPayments(context, await createFileWriter(outputDirectory))
      );
    });

  paymentsCommand
    .command('list')
    .description('list exported messages, newest first')
    .option(
      '--limit <count>',
      'the number of messages',
      parseCount,
      DEFAULT_LIST_LIMIT
    )
    .action(async ({ limit }: { limit: number }) => {
      const messages = await listMessages(await getContext(), limit);
      messages.forEach(printMessage);
      if (messages.length === 0) {
        console.error('No message has been exported.');
      }
    });

  paymentsCommand
    .command('rewrite')
    .description('write an exported message again, unchanged')
    .argument('<message-id>', 'the ID from "payments list"', parseMessageId)
    .addOption(createOutputOption())
    .action(async (messageId: string, { outputDirectory }: OutputOptions) => {
      await rewriteMessage(
        await getContext(),
        messageId,
        await createFileWriter(outputDirectory)
      );
    });
}
