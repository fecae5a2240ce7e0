@font-face {
  font-family: Inter-Regular;
  src: url('../../apps/mobile/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../apps/mobile/src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../apps/mobile/src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../apps/mobile/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/* A phone has no scroll bar gutter, and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/*
 * The navigators hide a covered screen with `display: none`. FlashList then measures its cells
 * as empty and mounts all of them, so a covered screen keeps its layout here.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0 !important;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.framed > [style*='safe-area-inset'] {
  padding: 54px 0 34px !important;
}

/* Gives a Switch, which is a track, a thumb and an input, the shape that it has on iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    inset: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
  }
  &:has(:checked) > :nth-child(2) {
    translate: 20px;
  }
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.date-input {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #7f8ea3;
  border-radius: 12px;
  background: none;
  font: 17px Inter-Regular;
}

.notice {
  margin: auto;
  padding: 32px;
  color: #0f172a;
  font: 17px/24px Inter-Medium;
  text-align: center;
}
