import { answerQuestions } from '@/server/threads';

import { recentChartPatterns } from './recentDetections';

// The entry of a worker thread. It is bundled by itself, and `surveyMarket` is given the bundle.

void answerQuestions(recentChartPatterns);
