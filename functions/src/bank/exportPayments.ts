import { chunk } from 'es-toolkit';
import { getCollections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { generateId } from '../core/crypto';
import type { Instruction } from '../core/records';
import { runTransaction } from '../core/transaction';
import { getBankCollections } from './collections';
import {
  listDocuments,
  requireDocument,
  requireInTransaction,
} from './documents';
import type { PaymentMessage } from './records';

// One transaction creates one message, and must stay under Firestore's 10 MiB limit.
const PAYMENTS_PER_MESSAGE = 500;

/** Resolves once the message is stored durably. */
export type MessageWriter = (
  message: PaymentMessage,
  instructions: Instruction[]
) => Promise<void>;

export interface ExportResult {
  createdMessages: PaymentMessage[];
  /** Created by an export that was interrupted, or that is still running. */
  recoveredMessages: PaymentMessage[];
}

interface MessageContent {
  message: PaymentMessage;
  instructions: Instruction[];
}

/** Assigns to a new message those of `paymentIds` that are in none. Null when there are none. */
function createMessage(
  context: ServerContext,
  paymentIds: string[]
): Promise<MessageContent | null> {
  const messageRef = getBankCollections(context.db).paymentMessages.doc(
    generateId()
  );
  return runTransaction(context, async (transaction) => {
    const instructionRefs = paymentIds.map((id) =>
      transaction.collections.instructions.doc(id)
    );
    await transaction.preload(instructionRefs);
    const instructions: Instruction[] = [];
    for (const instructionRef of instructionRefs) {
      const instruction = await requireInTransaction(
        transaction,
        instructionRef
      );
      if (instruction.messageId === null) {
        instructions.push(instruction);
        transaction.set(instructionRef, {
          ...instruction,
          messageId: messageRef.id,
        });
      }
    }
    if (instructions.length === 0) {
      return null;
    }
    const message: PaymentMessage = {
      id: messageRef.id,
      paymentCount: instructions.length,
      createdAt: transaction.now,
      writtenAt: null,
    };
    transaction.set(messageRef, message);
    return { message, instructions };
  });
}

async function deliverMessage(
  { db, now }: ServerContext,
  { message, instructions }: MessageContent,
  writeMessage: MessageWriter
): Promise<void> {
  await writeMessage(message, instructions);
  if (message.writtenAt === null) {
    await getBankCollections(db)
      .paymentMessages.doc(message.id)
      .update({ writtenAt: now() });
  }
}

export async function rewriteMessage(
  context: ServerContext,
  messageId: string,
  writeMessage: MessageWriter
): Promise<void> {
  const message = await requireDocument(
    getBankCollections(context.db).paymentMessages.doc(messageId),
    `No message has id=${messageId}`
  );
  const instructions = await listDocuments(
    getCollections(context.db).instructions.where('messageId', '==', messageId)
  );
  await deliverMessage(context, { message, instructions }, writeMessage);
}

/** Newest first. */
export function listMessages(
  { db }: ServerContext,
  limit: number
): Promise<PaymentMessage[]> {
  return listDocuments(
    getBankCollections(db)
      .paymentMessages.orderBy('createdAt', 'desc')
      .limit(limit)
  );
}

/**
 * Puts each released payment into exactly one message. The assignment commits
 * before `writeMessage` runs, so the next export writes an interrupted message
 * with the same ID and content.
 */
export async function exportPayments(
  context: ServerContext,
  writeMessage: MessageWriter
): Promise<ExportResult> {
  const { paymentMessages } = getBankCollections(context.db);
  const { instructions } = getCollections(context.db);

  const recoveredMessages = await listDocuments(
    paymentMessages.where('writtenAt', '==', null)
  );
  for (const { id } of recoveredMessages) {
    await rewriteMessage(context, id, writeMessage);
  }

  // Outside a transaction, so that the query blocks no release.
  const { docs } = await instructions
    .where('messageId', '==', null)
    .orderBy('releasedAt')
    .select()
    .get();
  const pendingIds = docs.map(({ id }) => id);
  const createdMessages: PaymentMessage[] = [];
  for (const paymentIds of chunk(pendingIds, PAYMENTS_PER_MESSAGE)) {
    const content = await createMessage(context, paymentIds);
    if (content) {
      await deliverMessage(context, content, writeMessage);
      createdMessages.push(content.message);
    }
  }
  return { createdMessages, recoveredMessages };
}
