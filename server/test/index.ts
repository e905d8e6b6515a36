export * from './fake-model.js';
export * from './test-guides.js';
export * from './second-process.js';
export * from './test-photos.js';
export * from './test-scans.js';
export * from './test-server.js';
export * from './test-user.js';
export * from './wait-until.js';
