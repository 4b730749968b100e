import { camelCase } from 'es-toolkit';
import ts from 'typescript';

const CLAUSE_NAMES = ['where', 'orderBy'];
const UNSUPPORTED_NAMES = [
  'collectionGroup',
  'findNearest',
  'limitToLast',
  'aggregate',
  'getAggregateFromServer',
];
const EQUALITY_OPERATORS = ['==', 'in'];
const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

/** The last identifier of `a`, `x.a`, `a()` or `x.a()`. */
function getName(node) {
  if (ts.isCallExpression(node)) {
    return getName(node.expression);
  }
  return ts.isPropertyAccessExpression(node) ? node.name.text : node.text;
}

function isCallTo(node, names) {
  return ts.isCallExpression(node) && names.includes(getName(node));
}

function getLocation(node) {
  const sourceFile = node.getSourceFile();
  return `${sourceFile.fileName}:${sourceFile.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function assertSupported(isSupported, node) {
  if (!isSupported) {
    throw new Error(
      `${getLocation(node)}: cannot analyze ${node.getText()}; write the query as one expression with literal fields`
    );
  }
}

function readLiteral(node) {
  assertSupported(ts.isStringLiteralLike(node), node);
  return node.text;
}

function readClause(call) {
  const [fieldNode, modifierNode] = call.arguments;
  const field = readLiteral(fieldNode);
  const modifier = modifierNode && readLiteral(modifierNode);
  if (getName(call) === 'orderBy') {
    return {
      kind: 'order',
      field,
      order: modifier === 'desc' ? 'DESCENDING' : 'ASCENDING',
    };
  }
  if (EQUALITY_OPERATORS.includes(modifier)) {
    return { kind: 'equality', field };
  }
  assertSupported(RANGE_OPERATORS.includes(modifier), call);
  return { kind: 'range', field };
}

/** The web SDK's form: `query(collection(db, 'name'), where(...), orderBy(...), limit(...))`. */
function splitClientQuery(call) {
  const [source, ...constraints] = call.arguments;
  assertSupported(isCallTo(source, ['collection']), source);
  for (const constraint of constraints) {
    assertSupported(
      isCallTo(constraint, [...CLAUSE_NAMES, 'limit', 'startAfter']),
      constraint
    );
  }
  return {
    collection: readLiteral(source.arguments.at(-1)),
    clauseCalls: constraints.filter((constraint) =>
      isCallTo(constraint, CLAUSE_NAMES)
    ),
  };
}

/** The Admin SDK's form: `name.where(...).orderBy(...)` or `getName(id).where(...)`. */
function splitServerQuery(call, collectionNames) {
  const clauseCalls = [];
  let source = call;
  while (isCallTo(source, CLAUSE_NAMES)) {
    assertSupported(ts.isPropertyAccessExpression(source.expression), source);
    clauseCalls.unshift(source);
    source = source.expression.expression;
  }
  const collection = camelCase((getName(source) ?? '').replace(/^get/, ''));
  // Any other name could be a variable that holds more clauses.
  assertSupported(collectionNames.includes(collection), source);
  return { collection, clauseCalls };
}

/** Lists the Firestore queries in `sourceText`. Throws for one that it cannot analyze. */
export function findQueries(fileName, sourceText, collectionNames) {
  const queries = [];
  const analyzedCalls = new Set();

  function addQuery(node, { collection, clauseCalls }) {
    clauseCalls.forEach((call) => analyzedCalls.add(call));
    queries.push({
      location: getLocation(node),
      collection,
      clauses: clauseCalls.map(readClause),
    });
  }

  function visitNode(node) {
    assertSupported(!isCallTo(node, UNSUPPORTED_NAMES), node);
    if (isCallTo(node, ['query']) && ts.isIdentifier(node.expression)) {
      addQuery(node, splitClientQuery(node));
    } else if (isCallTo(node, CLAUSE_NAMES) && !analyzedCalls.has(node)) {
      addQuery(node, splitServerQuery(node, collectionNames));
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(
    ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true)
  );
  return queries;
}
