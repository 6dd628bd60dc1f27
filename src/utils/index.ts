export * from './dates';
export * from './durations';
export * from './identifiers';
export * from './money';
export * from './text';
export * from './times';
