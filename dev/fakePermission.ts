import type { PermissionStatus } from '@snipstow/core';

type PromptAnswer = 'granted' | 'denied';

export interface FakePermission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** `promptAnswer` is the user's answer to the prompt, which shows only in `notDetermined`. */
  setPermission: (status: PermissionStatus, promptAnswer?: PromptAnswer) => void;
  countPermissionRequests: () => number;
}

export function createFakePermission(): FakePermission {
  let status: PermissionStatus = 'granted';
  let promptAnswer: PromptAnswer = 'granted';
  let requestCount = 0;

  return {
    getPermission: async () => status,
    countPermissionRequests: () => requestCount,

    async requestPermission() {
      requestCount += 1;
      if (status === 'notDetermined') status = promptAnswer;
      return status;
    },

    setPermission(nextStatus, nextPromptAnswer = 'granted') {
      status = nextStatus;
      promptAnswer = nextPromptAnswer;
    },
  };
}
