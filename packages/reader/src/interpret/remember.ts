const MAX_REMEMBERED = 5000;

/** Reports repeat their words, page after page, so each is worked out once. */
export function remember<Result, Text extends string = string>(
  compute: (text: Text) => Result
): (text: Text) => Result {
  const results = new Map<Text, Result>();
  return text => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= MAX_REMEMBERED) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
