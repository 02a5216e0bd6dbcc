import isEqual from 'fast-deep-equal';
import type { Biodata, Field } from './model';

type ResolveValue = <Value>(base: Value, edited: Value, stored: Value) => Value;

function indexById(fields: readonly Field[]): Map<string, Field> {
  return new Map(fields.map((field) => [field.id, field]));
}

/** A field's label, visibility and content are edited separately, so they merge separately. */
function splitParts({
  label,
  hidden,
  ...content
}: Field): Pick<Field, 'label' | 'hidden'> & { content: Omit<Field, 'label' | 'hidden'> } {
  return { label, hidden, content };
}

function mergeField(
  resolveValue: ResolveValue,
  base?: Field,
  edited?: Field,
  stored?: Field,
): Field | undefined {
  if (!base || isEqual(base, edited) || isEqual(base, stored)) return resolveValue(base, edited, stored);
  // One side changed the field and the other deleted it: the typed text survives.
  if (!edited || !stored) return edited ?? stored;
  const [baseParts, editedParts, storedParts] = [splitParts(base), splitParts(edited), splitParts(stored)];
  const label = resolveValue(base.label, edited.label, stored.label);
  return {
    ...resolveValue(baseParts.content, editedParts.content, storedParts.content),
    ...(label === undefined ? {} : { label }),
    hidden: resolveValue(base.hidden, edited.hidden, stored.hidden),
  };
}

function isReordered(base: Map<string, Field>, changed: Map<string, Field>): boolean {
  const baseOrder = [...base.keys()].filter((id) => changed.has(id));
  return !isEqual(baseOrder, [...changed.keys()].slice(0, baseOrder.length));
}

function mergeFields(
  resolveValue: ResolveValue,
  base: Map<string, Field>,
  edited: Map<string, Field>,
  stored: Map<string, Field>,
): Field[] {
  const [leading, trailing] = isReordered(base, edited) ? [edited, stored] : [stored, edited];
  const orderedIds = new Set([...leading.keys(), ...trailing.keys()]);
  return [...orderedIds].flatMap(
    (id) => mergeField(resolveValue, base.get(id), edited.get(id), stored.get(id)) ?? [],
  );
}

/**
 * Applies the changes from `base` to `edited` on top of `stored`, which another browser tab may have written.
 * Where both changed the same value, the later `updatedAt` wins. Picture references always come from `stored`,
 * because they change only together with their files. `stored` is `null` if there is no record.
 */
export function mergeBiodata(base: Biodata, edited: Biodata, stored: Biodata | null): Biodata {
  if (!stored) return { ...edited, photo: null, customHeaderImage: null };

  const resolveValue: ResolveValue = (baseValue, editedValue, storedValue) => {
    if (isEqual(baseValue, storedValue)) return editedValue;
    if (isEqual(baseValue, editedValue)) return storedValue;
    return edited.updatedAt >= stored.updatedAt ? editedValue : storedValue;
  };
  const resolveKey = <Key extends keyof Biodata>(key: Key): Biodata[Key] =>
    resolveValue(base[key], edited[key], stored[key]);

  return {
    ...stored,
    title: resolveKey('title'),
    language: resolveKey('language'),
    designId: resolveKey('designId'),
    headerImageId: resolveKey('headerImageId'),
    headerLineKey: resolveKey('headerLineKey'),
    customHeaderLine: resolveKey('customHeaderLine'),
    titleLine: resolveKey('titleLine'),
    updatedAt: resolveKey('updatedAt'),
    fields: mergeFields(
      resolveValue,
      indexById(base.fields),
      indexById(edited.fields),
      indexById(stored.fields),
    ),
  };
}
