export * from './app';

export * from './attendance';
export * from './builders';
export * from './captureScreen';
export * from './controls';
export { test } from './fixtures';
export * from './imports';
export * from './network';
export * from './payroll';
export * from './signInFlow';
export * from './users';
export { expect } from '@playwright/test';
