// For any test runner: nothing here imports Vitest.
export * from './client';
export * from './inbox';
export * from './postgres';
export * from './process';
export * from './server';
export * from './waiting';
