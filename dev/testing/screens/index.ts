export { advanceTimers, completeAnimations } from './advanceTimers';
export { renderApp } from './renderApp';
export { openTab, pressButtons, pressControl, renderSettings, type User } from './userSteps';
