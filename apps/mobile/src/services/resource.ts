/** Something that a GET returns and the store keeps. Its path is its key in the cache. */
export interface Resource<Data> {
  path: string;
  /** Never set: it carries the type. */
  data?: Data;
}

export function resource<Data>(path: string): Resource<Data> {
  return { path };
}

/** A change to a cached resource, shown while its edit waits to be sent. */
export interface Preview {
  path: string;
  apply: (data: unknown) => unknown;
}

export function preview<Data>({ path }: Resource<Data>, apply: (data: Data) => Data): Preview {
  return { path, apply: data => apply(data as Data) };
}

/** A write that may wait in the queue. */
export interface Edit {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  /** Names it to the member, as in "Your check-in could not be saved". */
  label: string;
  previews?: Preview[];
  /** A draft to discard once the server has the edit. It outlives a refusal, so nothing typed is lost. */
  draftKey?: string;
}
