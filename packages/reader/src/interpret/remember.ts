const MAX_REMEMBERED = 5000;

/** Reports repeat their words, page after page, so each is worked out once. */
export function remember<Result, Text extends string = string>(
  compute: (text: Text) => Result
): (text: Text) => Result {
  const results = new Map<Text, Result>();
  return text => {
    if (!results.has(text)) {
      if (results.size >= MAX_REMEMBERED) results.clear();
      results.set(text, compute(text));
    }
    return results.get(text) as Result;
  };
}
