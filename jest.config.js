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

function createNativeProject(name, filePattern) {
  return {
    displayName: name,
    preset: 'jest-expo',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.js'],
    testMatch: [`<rootDir>/test/${name}/**/${filePattern}`],
    transform,
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...moduleNameMapper,
    },
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('logic'),
    createNodeProject('faults'),
    createNativeProject('faults', '*.test.jsx'),
    createNodeProject('release'),
    createNativeProject('native', '*.test.{js,jsx}'),
  ],
};
