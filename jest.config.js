const transform = {
  '\\.m?[jt]sx?$': [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      // Jest runs modules as CommonJS, which has no native import().
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
    },
  ],
};

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform,
    transformIgnorePatterns: ['/node_modules/(?!(jose|expo)/)'],
    moduleNameMapper,
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('logic'),
    createNodeProject('faults'),
    createNodeProject('release'),
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/native/**/*.test.{js,jsx}'],
      transform,
      moduleNameMapper,
    },
  ],
};
