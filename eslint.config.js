import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'
import importPlugin from 'eslint-plugin-import'
import tseslint from 'typescript-eslint'

const UNTYPED = ['**/tests/**', 'e2e/**', '**/*.{js,mjs,cjs}']

/** Each layer may import only from those after it. */
const oneWay = (root, layers) =>
    layers.slice(1).map((layer, index) => ({
        target: `${root}/${layer}`,
        from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    }))

const FEATURES = [
    ...['route-result', 'route-editor', 'motorways', 'feedback', 'more', 'from-here', 'ways', 'share', 'route-list'],
    ...[
        'services',
        'saved-routes',
        'departure',
        'vehicle',
        'verdict',
        'reports',
        'hand-off',
        'map',
        'status',
        'roads',
        'ui',
    ],
]

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', 'packages/app/android', 'packages/app/ios']),
    { files: ['packages/app/**'], extends: [expo] },
    { ignores: ['packages/app/**'], plugins: { import: importPlugin } },
    tseslint.configs.recommended,
    {
        rules: {
            eqeqeq: 'error',
            'func-style': 'error',
            'no-nested-ternary': 'error',
            'prefer-arrow-callback': 'error',
            'import/order': [
                'error',
                {
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc' },
                    groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
                },
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: import.meta.dirname,
                    zones: [
                        ...oneWay('packages/shared/src', ['rules', 'geometry', 'contract', 'common']),
                        ...oneWay('packages/backend/src', ['command', 'http', 'modules', 'sources', 'common']),
                        ...oneWay('packages/app/src', ['screens', 'components', 'hooks', 'stores', 'api', 'lib']),
                        ...oneWay('packages/app/src/components', FEATURES),
                        { target: 'packages/shared', from: ['packages/app', 'packages/backend'] },
                        { target: 'packages/app/src', from: 'packages/backend' },
                        { target: 'packages/backend/src', from: 'packages/app' },
                    ],
                },
            ],
        },
    },
    {
        ignores: UNTYPED,
        extends: [tseslint.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
        rules: {
            // tsc checks imports, and these would parse every library again.
            'import/export': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-unnecessary-condition': 'error',
            '@typescript-eslint/prefer-nullish-coalescing': 'error',
            // 0 free spaces is not null.
            '@typescript-eslint/strict-boolean-expressions': ['error', { allowNumber: false, allowString: false }],
        },
    }
)
