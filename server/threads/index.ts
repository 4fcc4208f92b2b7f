export { answerQuestions, Helper } from './helper';
export { type Delegate, shareOut } from './shareOut';
