export * from './settings';
export * from './useImportFlow';
