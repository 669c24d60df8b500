export * from './account';
export * from './assistant';
export * from './connections';
export * from './errors';
export * from './subscription';
export * from './sync';
