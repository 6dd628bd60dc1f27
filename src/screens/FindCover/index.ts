export * from './FindCoverScreen';
