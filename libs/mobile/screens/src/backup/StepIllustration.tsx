import {
  Illustration,
  useIsLargeText,
  useIsShortScreen,
  type IllustrationProps,
} from '@snipstow/ui';

/** Omitted where it would push the step's buttons off the screen. */
export function StepIllustration(props: IllustrationProps): React.JSX.Element | null {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return isShortScreen || isLargeText ? null : <Illustration {...props} />;
}
