import { on } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

import { Refusal } from '@/server/refusal';

type Reply<Answer> = { answer: Answer } | { refusal: string };

/** A worker thread whose `script` calls `answerQuestions`. Answers come in the order of the questions. */
export class Helper<Question, Answer> {
  /** How many questions are still unanswered. */
  backlog = 0;
  private readonly worker: Worker;
  private readonly replies: AsyncIterator<Reply<Answer>[]>;

  constructor(script: string, workerData: unknown) {
    this.worker = new Worker(script, { workerData });
    this.replies = on(this.worker, 'message');
  }

  async ask(question: Question): Promise<Answer> {
    this.worker.postMessage(question);
    this.backlog++;
    const [reply]: Reply<Answer>[] = (await this.replies.next()).value;
    this.backlog--;
    if ('refusal' in reply) throw new Refusal(reply.refusal);
    return reply.answer;
  }

  async stop(): Promise<void> {
    await this.worker.terminate();
  }
}

/** A `Helper`'s own side. The buffers that `buffersOf` names are handed over instead of being copied. */
export async function answerQuestions<Question, Answer>(
  answerTo: (question: Question) => Answer | Promise<Answer>,
  buffersOf: (answer: Answer) => ArrayBuffer[],
): Promise<void> {
  const port = parentPort!;
  for await (const [question] of on(port, 'message')) {
    try {
      const answer = await answerTo(question);
      port.postMessage({ answer }, buffersOf(answer));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      port.postMessage({ refusal: error.message });
    }
  }
}
