import { isEqual, uniq } from 'es-toolkit';

function listFields({ clauses }, kind) {
  return uniq(
    clauses.filter((clause) => clause.kind === kind).map(({ field }) => field)
  ).sort();
}

/** Firestore also orders by each range field, in the direction of the last explicit order. */
function listOrderedFields(query) {
  const explicitOrders = query.clauses
    .filter(({ kind }) => kind === 'order')
    .map(({ field, order }) => ({ fieldPath: field, order }));
  const implicitOrders = listFields(query, 'range')
    .filter((field) => !listFields(query, 'order').includes(field))
    .map((fieldPath) => ({
      fieldPath,
      order: explicitOrders.at(-1)?.order ?? 'ASCENDING',
    }));
  return [...explicitOrders, ...implicitOrders];
}

/** A composite index has the equality fields in any order, then the ordered fields. */
export function matchesCompositeIndex(
  query,
  { collectionGroup, queryScope, fields }
) {
  const equalityFields = listFields(query, 'equality');
  const prefixFields = fields
    .slice(0, equalityFields.length)
    .map(({ fieldPath }) => fieldPath);
  return (
    collectionGroup === query.collection &&
    queryScope === 'COLLECTION' &&
    isEqual(prefixFields.sort(), equalityFields) &&
    isEqual(fields.slice(equalityFields.length), listOrderedFields(query))
  );
}

/** The automatic single-field indexes serve equalities alone, or one ordered field alone. */
function matchesAutomaticIndexes(query, fieldOverrides) {
  const maxOrderedFieldCount = listFields(query, 'equality').length > 0 ? 0 : 1;
  const usesExemptField = fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === query.collection &&
      query.clauses.some(({ field }) => field.split('.')[0] === fieldPath)
  );
  return (
    listOrderedFields(query).length <= maxOrderedFieldCount && !usesExemptField
  );
}

export function isIndexed(query, { indexes, fieldOverrides }) {
  return (
    matchesAutomaticIndexes(query, fieldOverrides) ||
    indexes.some((index) => matchesCompositeIndex(query, index))
  );
}
