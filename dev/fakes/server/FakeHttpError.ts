/** Thrown by a route of the in-memory server to answer with an error. */
export class FakeHttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`The in-memory server answered ${status} (${code})`);
    this.status = status;
    this.code = code;
  }
}
