export * from './auth';
export * from './engines';
export * from './errors';
export * from './media';
export * from './supporters';
export * from './sync';
export * from './training';
