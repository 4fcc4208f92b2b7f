/**
 * Input or a request that the operator can put right. It is printed without a stack trace, so its message
 * names the file, the row where there is one, the cause and the cure.
 */
export class Refusal extends Error {
  override name = 'Refusal';
}
