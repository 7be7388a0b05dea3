export * from './color';
export * from './gradients';
export * from './themes';
export * from './tokens';
