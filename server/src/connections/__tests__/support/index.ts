export * from '../../../../../dev/providers/faults';
export * from './connectionTest';
export * from './testServices';
