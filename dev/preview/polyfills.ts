import { createNanoEvents } from 'nanoevents';
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Switch,
  TextInput,
  type SwitchProps,
  type TextInputProps,
} from 'react-native';
import { interceptProps } from './interceptProps';

function installSetColorScheme(): void {
  const { getColorScheme: getSystemColorScheme } = Appearance;
  const events = createNanoEvents();
  let overridingScheme: 'light' | 'dark' | null = null;

  function emitChange(): void {
    events.emit('change', { colorScheme: Appearance.getColorScheme() });
  }

  Appearance.addChangeListener(emitChange);
  Object.assign(Appearance, {
    getColorScheme: () => overridingScheme ?? getSystemColorScheme(),
    addChangeListener: (listener: () => void) => ({ remove: events.on('change', listener) }),
    setColorScheme(scheme: string) {
      overridingScheme = scheme === 'light' || scheme === 'dark' ? scheme : null;
      emitChange();
    },
  });
}

/** Escape acts as Android's Back button: the newest handler that returns true consumes it. */
function installBackHandler(): void {
  const handlers = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  // An open Modal handles this event first, and stops its propagation.
  addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...handlers].reverse().some((handler) => handler());
  });
}

/** A browser scrolls a clipping view to reveal a control, which would displace an opening sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Adds the parts of React Native that the app uses and react-native-web lacks. */
export function installPolyfills(): void {
  installSetColorScheme();
  installBackHandler();
  addEventListener('scroll', resetClippedScroll, { capture: true });
  interceptProps<SwitchProps>(Switch, (props) => ({
    ...props,
    activeThumbColor: props.thumbColor,
  }));
  interceptProps<TextInputProps>(TextInput, (props) =>
    props.submitBehavior === 'submit' ? { ...props, blurOnSubmit: false } : props,
  );
  // React Navigation would set the page title to the route name.
  Object.defineProperty(document, 'title', { get: () => 'Snipstow', set: () => {} });
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // react-native-web always reports a screen reader.
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });
}
