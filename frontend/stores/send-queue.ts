import { postJson } from '@/services/api';
import {
  feedbackReceiptSchema,
  readAnswer,
  REPLY_TIMEOUT_MS,
  retryDelayMs,
  type PlacedOrder,
  type SendResult,
} from '@doors/domain';
import { postOrder } from './post-order';
import { currentShopper, updateShopper } from './shopper';
import type { QueuedMessage } from './shopper-schema';
import { refreshOrders } from './tracking';

type Attempt = SendResult<unknown>;

// The queue itself is the stored state. These only say what this launch is doing about it.
const running = new Map<string, Promise<Attempt>>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const failures = new Map<string, number>();

function waitingEntries(): (PlacedOrder | QueuedMessage)[] {
  const { orders, messages } = currentShopper();
  return [...orders.filter((order) => order.stage === 'sending').reverse(), ...messages.filter((one) => !one.refused)];
}

const waitingEntry = (id: string) => waitingEntries().find((entry) => entry.id === id);

/** A message has no Retry button, so it stays queued until the server has clearly accepted or refused it. */
async function postMessage({ id, body }: QueuedMessage): Promise<Attempt> {
  const result = readAnswer(await postJson('/feedback', body), id, feedbackReceiptSchema);
  if (result.kind === 'retry' || result.kind === 'unanswered') return result;
  await updateShopper((shopper) => ({
    ...shopper,
    messages: shopper.messages.flatMap((message) => {
      if (message.id !== id) return [message];
      return result.kind === 'refused' ? [{ ...message, refused: true }] : [];
    }),
  }));
  return result;
}

function sendAfter(id: string, delayMs: number): void {
  timers.set(
    id,
    setTimeout(() => void send(id), delayMs),
  );
}

async function attempt(entry: PlacedOrder | QueuedMessage, timeoutMs?: number): Promise<Attempt> {
  const { id } = entry;
  const result = await ('stage' in entry ? postOrder(entry, timeoutMs) : postMessage(entry));
  running.delete(id);
  if ('stage' in entry && result.kind === 'conflict') void refreshOrders();
  // Still waiting also if the answer could not be stored. The repeat is harmless, and gets the same answer.
  if (waitingEntry(id)) {
    const count = (failures.get(id) ?? 0) + 1;
    failures.set(id, count);
    sendAfter(id, retryDelayMs(count, result.kind === 'retry' ? result.notBeforeMs : 0));
  } else failures.delete(id);
  return result;
}

/** Sends one waiting order or message now, or joins the attempt that is under way. Null if it is not waiting. */
export async function send(id: string, timeoutMs?: number): Promise<Attempt | null> {
  clearTimeout(timers.get(id));
  timers.delete(id);
  const entry = waitingEntry(id);
  if (entry && !running.has(id)) running.set(id, attempt(entry, timeoutMs));
  return running.get(id) ?? null;
}

/** Each entry goes on its own, so that none holds up another. */
export const sendAllWaiting = () => Promise.all(waitingEntries().map((entry) => send(entry.id)));

/** Takes on what another tab has queued, after giving that tab its turn, since it may be closed at any moment. */
export function adoptWaiting(): void {
  for (const { id } of waitingEntries()) if (!running.has(id) && !timers.has(id)) sendAfter(id, REPLY_TIMEOUT_MS);
}

export function stopSending(): void {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}
