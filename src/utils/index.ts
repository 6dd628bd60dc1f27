export * from './dates';
export * from './durations';
export * from './money';
export * from './text';
export * from './times';
export * from './identifiers';
