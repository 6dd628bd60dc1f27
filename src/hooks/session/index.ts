export * from './actions';
export * from './membership';
