export * from './presets';
export * from './scanner';
