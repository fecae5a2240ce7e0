/** A null mask selects the whole value. */
type FieldMask = Map<string, FieldMask | null>;

/** Consumes `tokens` up to the parenthesis that closes the current level. */
function parseMask(tokens: string[]): FieldMask {
  const mask: FieldMask = new Map();
  for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
    mask.set(token.replace('(', ''), token.endsWith('(') ? parseMask(tokens) : null);
  }
  return mask;
}

function selectFields(value: unknown, mask: FieldMask | null): unknown {
  if (mask === null || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((element) => selectFields(element, mask));
  return Object.fromEntries(
    [...mask].map(([name, childMask]) => [name, selectFields(Reflect.get(value, name), childMask)]),
  );
}

/** Applies a `fields` parameter such as `nextPageToken,files(id,name)`. */
export function applyFieldMask(value: unknown, fields: string): unknown {
  return selectFields(value, parseMask(fields.match(/\w+\(?|\)/g) ?? []));
}
