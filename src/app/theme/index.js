export * from './color';
export * from './themes';
export * from './tokens';
