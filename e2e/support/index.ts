export { expect } from '@playwright/test';
export { PASSWORD, photo } from '../../server/test/support';
export * from './fixtures';
export * from './steps';
