// The rules keep one condition on each line, so each pattern applies to one line.
const LOOSENINGS = [
  [/^(\s*(?:return(?! get\()|&&|allow [a-z, ]+: if)) .+?(;?)$/, '$1 true$2'],
  [/(if|return) isAdministrator\(/, '$1 isMember('],
  [
    /(if|return) (?:isMember|isOwner|isOwnDeviceToken)\(.*?\)/,
    '$1 isEntitled()',
  ],
  [/(if|return) isEntitled\(\)/, '$1 hasUnexpiredSession()'],
  [/allow (get|read):/, 'allow $1, update:'],
  [/allow (get|read):/, 'allow $1, delete:'],
  [/&& changesOnly\(\[/, "&& changesOnly(['roles', 'userId', "],
  [/keys\(\)\.hasOnly\(/, 'keys().hasAll('],
];

function findEnclosingCollection(lines, index) {
  return lines
    .slice(0, index)
    .map((line) => line.match(/match \/(\w+)/)?.[1])
    .findLast(Boolean);
}

/** Returns one copy of `rules` for each way to loosen one of its lines. */
export function listRuleMutants(rules) {
  const lines = rules.split('\n');
  return lines.flatMap((line, index) =>
    LOOSENINGS.filter(([pattern]) => pattern.test(line)).map(
      ([pattern, replacement]) => {
        const loosenedLine = line.replace(pattern, replacement);
        return {
          name: `line ${index + 1}: ${line.trim().slice(0, 60)}  ->  ${loosenedLine.trim().slice(0, 60)}`,
          collection: findEnclosingCollection(lines, index),
          rules: lines.with(index, loosenedLine).join('\n'),
        };
      }
    )
  );
}
