export * from './exportQueries';
