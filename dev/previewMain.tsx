import { isWideWindow, showPhoneFrame } from './preview/phoneFrame';
import { acquireTabLock } from './preview/tabLock';

const rootElement = document.getElementById('root');
if (rootElement === null) throw new Error('index.html has no element with id root');

// The frame's iframe loads this page again, in a phone-sized window.
if (isWideWindow()) {
  showPhoneFrame(rootElement);
} else {
  const [{ startPreview }] = await Promise.all([
    import('./preview/startPreview'),
    acquireTabLock(rootElement),
  ]);
  await startPreview(rootElement);
}
