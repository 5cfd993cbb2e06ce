export * from './bytes';
export * from './stored-value';
