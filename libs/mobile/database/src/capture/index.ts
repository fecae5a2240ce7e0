export * from './draftRepository';
