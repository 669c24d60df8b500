export * from './http';
export * from './rules';
export * from './schemas';
