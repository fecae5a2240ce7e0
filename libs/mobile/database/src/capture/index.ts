export * from './draftRepository';
export * from './listSiblingNames';
