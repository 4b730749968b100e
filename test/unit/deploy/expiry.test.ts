import ts from 'typescript';
import indexConfig from '../../../firestore.indexes.json';
import { COLLECTION_FILES } from './support/collectionFiles';

/** The members of the collection interfaces whose record type has a `deleteAt` field. */
function listExpiringCollections() {
  const program = ts.createProgram(COLLECTION_FILES, {
    noLib: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  return COLLECTION_FILES.flatMap(
    (path) => program.getSourceFile(path).statements
  )
    .filter(ts.isInterfaceDeclaration)
    .flatMap(({ members }) => members)
    .filter(({ type }) =>
      checker.getTypeFromTypeNode(type.typeArguments[0]).getProperty('deleteAt')
    )
    .map(({ name }) => name.text);
}

test('exactly the collections whose records have deleteAt have a TTL policy', () => {
  const collectionsWithPolicy = indexConfig.fieldOverrides
    .filter(({ fieldPath, ttl }) => fieldPath === 'deleteAt' && ttl)
    .map(({ collectionGroup }) => collectionGroup);
  expect(collectionsWithPolicy.sort()).toEqual(
    listExpiringCollections().sort()
  );
});
