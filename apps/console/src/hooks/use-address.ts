import { useSearchParams } from 'react-router';

/** A value kept in the address, so that Back, reload and a pasted link all keep it. */
export function useAddressText(name: string, { replace = false } = {}): [string, (text: string) => void] {
  const [params, setParams] = useSearchParams();
  function set(text: string): void {
    const next = new URLSearchParams(location.search);
    if (text) next.set(name, text);
    else next.delete(name);
    setParams(next, { replace });
  }
  return [params.get(name) ?? '', set];
}

/** As above, for one of a few values. The first stands in for anything else. */
export function useAddressChoice<Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const [text, set] = useAddressText(name);
  return [values.find((value) => value === text) ?? values[0], set];
}
