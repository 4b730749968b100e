import reactNativeConfig from '@react-native/eslint-config/flat';
import prettierConfig from 'eslint-config-prettier';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';

const AREAS = [
  'access',
  'balances',
  'dashboard',
  'inbox',
  'payments',
  'search',
  'settings',
  'ui',
  'users',
];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.mjs'];
const SHIPPED_CODE = [
  './index.js',
  './src',
  './domain',
  './functions',
  './ops',
];

const IMPORT_ZONES = [
  { target: [...SHIPPED_CODE, './scripts'], from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: './domain', from: ['./src', './functions', './ops'] },
  { target: './src', from: ['./functions', './ops'] },
  { target: ['./functions', './ops'], from: './src' },
  { target: './functions', from: './ops' },
  {
    target: ['./src/!(native)/**', './src/*.tsx'],
    from: './src/native',
    message: 'Only entry points import src/native.',
  },
  ...AREAS.map((area) => ({
    target: [
      `./src/components/!(${area})/**`,
      './src/!(components)/**',
      './src/*.tsx',
    ],
    from: `./src/components/${area}`,
    except: ['./index.ts'],
    message: `Import the ${area} area through its index.ts.`,
  })),
];

// Metro does not tree-shake: each of these barrels adds 0.5 MB or more of bytecode.
const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Use lucide-react-native/icons/*.' },
  { name: 'date-fns', message: 'Use date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Use date-fns/locale/<code>.' },
  { name: 'zod', message: 'Use zod/v3.' },
].map((entry) => ({ ...entry, allowTypeImports: true }));

const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Firebase is imported only by src/services and the server.',
};
const REACT_IMPORTS = {
  regex: '^@?react',
  message: 'domain/ is shared with the server and imports no UI library.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
  };
}

export default defineConfig([
  globalIgnores(['android', 'ios', 'build', 'functions/lib', 'test-results']),
  reactNativeConfig,
  prettierConfig,
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: [...EXTENSIONS, '.json'] }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-void': ['error', { allowAsStatement: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['src/**', 'domain/**'], rules: { 'no-console': 'error' } },
  { files: ['src/**'], rules: restrictImports(FIREBASE_IMPORTS) },
  { files: ['src/services/**'], rules: restrictImports() },
  {
    files: ['domain/**'],
    rules: restrictImports(FIREBASE_IMPORTS, REACT_IMPORTS),
  },
  {
    files: ['src/**/*.tsx'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
]);
