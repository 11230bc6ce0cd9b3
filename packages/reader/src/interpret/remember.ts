const MAX_REMEMBERED = 5000;

/** Reports repeat their words, page after page, so each is worked out once. */
export function remember<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    if (!results.has(text)) {
      if (results.size >= MAX_REMEMBERED) results.clear();
      results.set(text, compute(text));
    }
    return results.get(text) as Result;
  };
}
