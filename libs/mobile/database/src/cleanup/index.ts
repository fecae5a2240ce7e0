export * from './cleanupQueries';
