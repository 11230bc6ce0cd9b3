/** The body of every refusal. `fields` maps a path such as `results[0].value` to its message. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface List<Item> {
  items: Item[];
  /** Pass as `?cursor=` for the following page. */
  next?: string;
}

export const DISCLAIMER = 'Information only, not medical advice.';
