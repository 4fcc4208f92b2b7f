export { answerQuestions, Helper } from './helper';
export { shareOut } from './shareOut';
