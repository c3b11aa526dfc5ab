export default {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 60_000,
  // Each worker opens its own connection pools, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  transform: {},
};
