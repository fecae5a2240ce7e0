import { CodedError } from '@snipstow/domain';

export class Violation extends CodedError<
  'divergence' | 'lostEdit' | 'lostImage' | 'invalidHierarchy' | 'invalidPurge'
> {}
