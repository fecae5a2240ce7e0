export { advanceTimers, completeAnimations } from './advanceTimers';
export { renderApp } from './renderApp';
