const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  // Watch plugins are global options, which Jest rejects in a project.
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName: platform,
    testMatch,
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts', '<rootDir>/test/setupAppState.ts'],
  };
}

// Component tests (.tsx) run under both platforms; logic tests (.ts) run once.
module.exports = {
  // With a cold cache, a file's first test also transforms every module that it renders.
  testTimeout: 240_000,
  // A worker keeps each finished file's modules, and would reach the heap limit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', ['<rootDir>/**/*.test.tsx']),
  ],
};
