/** A request that breaks a rule of the Journey. Its message is for the member. */
export class JourneyRefusal extends Error {
  constructor(
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}
