export * from './ReliabilityScreen';
