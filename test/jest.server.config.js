export default {
  rootDir: '.',
  testMatch: ['<rootDir>/{domain,server,console}/**/*.test.js'],
  testEnvironment: 'node',
  transform: {},
  testTimeout: 60_000,
  // Each file runs a server with its own pools, and a stock PostgreSQL allows 100 connections.
  maxWorkers: 2,
};
