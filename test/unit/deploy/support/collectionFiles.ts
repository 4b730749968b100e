export const COLLECTION_FILES = [
  'functions/src/core/collections.ts',
  'functions/src/bank/collections.ts',
];
