/* global afterEach, beforeEach, expect, jest */

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const CONTENT_HEIGHT = 48;

/**
 * The test renderer has no layout engine, and a bottom sheet animates only after it is measured.
 * Each view reports a size on mount: the window's if it fills its parent, or else one row's.
 */
function emitLayoutEvents({ ScrollView, StyleSheet, View }) {
  View.prototype.componentDidMount = function emitLayout() {
    if (!this.props.onLayout) return;
    const { flex, top, bottom } = StyleSheet.flatten(this.props.style) ?? {};
    const fillsParent = flex === 1 || (top !== undefined && bottom !== undefined);
    const height = fillsParent ? WINDOW.height : CONTENT_HEIGHT;
    const layout = { x: 0, y: 0, width: WINDOW.width, height };
    this.props.onLayout({ nativeEvent: { layout }, persist() {} });
  };
  ScrollView.prototype.componentDidMount = function emitContentSize() {
    setTimeout(() => this.props.onContentSizeChange?.(WINDOW.width, CONTENT_HEIGHT));
  };
  // A sheet identifies its scroll view by the tag that `findNodeHandle` returns.
  ScrollView.prototype._nativeTag = 1;
}

/** With fake timers, `findBy` queries skip through animations and ignore the machine's load. */
function setUpRendering() {
  const reactNative = require('react-native');
  const { act, cleanup, configure } = require('@testing-library/react-native');
  require('react-native-reanimated').setUpTests();
  emitLayoutEvents(reactNative);
  configure({ asyncUtilTimeout: 3000 });
  // Last, because importing Testing Library or Reanimated replaces the installed timer functions.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  beforeEach(() => reactNative.Dimensions.set({ window: WINDOW, screen: WINDOW }));

  afterEach(async () => {
    cleanup();
    await act(() => jest.runOnlyPendingTimersAsync());
  });
}

// An adapter test without JSX renders nothing, and needs real timers for its loopback server.
if (expect.getState().testPath.endsWith('.tsx')) setUpRendering();
