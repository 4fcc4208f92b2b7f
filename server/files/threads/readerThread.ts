import { workerData } from 'node:worker_threads';

import { fileReader } from '@/server/files/fileReader';

import { answerQuestions } from './helper';
import { buffersOf, contentPacker } from './messages';

// The entry of a worker thread. It is bundled by itself, and `readFiles` is given the bundle as `threadScript`.

const read = fileReader(workerData);
const pack = contentPacker();

void answerQuestions((file: string) => read(file).then(pack), buffersOf);
