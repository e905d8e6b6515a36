export * from './accounts.js';
export * from './bikes.js';
export * from './guides.js';
export * from './rate-limits.js';
export * from './scans.js';
export * from './service-records.js';
export * from './unreferenced-media.js';
