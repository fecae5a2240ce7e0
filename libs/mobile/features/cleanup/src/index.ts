export * from './cleanupCards';
export * from './hooks/cleanupHooks';
export * from './hooks/useCleanupRound';
export type { CleanupAction, Decision, Review } from './reviews';
