export * from './dashboard';
export * from './entry';
export * from './fields';
export * from './metric';
export * from './milestone';
export * from './reminder';
export * from './rows';
export * from './validationMessage';
