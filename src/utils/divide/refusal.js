/** A tool that has no result for its input. `reason` is a key of `divide.refused`. */
export class DivideRefusal extends Error {
  constructor(reason) {
    super(`The land tool has no result: ${reason}`);
    this.reason = reason;
  }
}
