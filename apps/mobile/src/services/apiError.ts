import type { ErrorBody } from '@vena/core/api';

/** A failed call, with a message that is fit to show. */
export class ApiError extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly body: ErrorBody
  ) {
    super(body.message);
  }

  /** The same request may succeed later. */
  get passing(): boolean {
    return this.status === null || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export const UNREACHABLE: ErrorBody = {
  code: 'unreachable',
  message: 'Vena cannot be reached. Check your connection and try again.',
};
export const FAULT: ErrorBody = {
  code: 'fault',
  message: 'Something went wrong. Please try again.',
};

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : FAULT.message;
}
