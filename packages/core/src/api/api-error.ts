/** The body of every response with a status of 400 or above. */
export interface ApiErrorBody {
  error: { code: string; message: string };
}

/** A request that the server rejected. `code` is stable for programs; `message` is shown to users. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
  }
}
