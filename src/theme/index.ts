export * from './colors';
export * from './layout';
export * from './libraryThemes';
export * from './typography';
