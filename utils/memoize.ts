/** Works a value out once for each object, and forgets it with the object. */
export function memoize<Source extends object, Value>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const values = new WeakMap<Source, Value>();
  return (source) => {
    if (!values.has(source)) values.set(source, derive(source));
    return values.get(source)!;
  };
}
