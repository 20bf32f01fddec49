export * from './accents';
export * from './colorMath';
export * from './layout';
export * from './tint';
export * from './typography';
