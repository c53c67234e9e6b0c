export * from './dates';
export * from './identifiers';
export * from './inputMasks';
export * from './numbers';
export * from './text';
