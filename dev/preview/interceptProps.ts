import type { ReactNode } from 'react';

/** Passes the props of every instance through `mapProps`. `component` must be a `forwardRef`. */
export function interceptProps<Props>(component: unknown, mapProps: (props: Props) => Props): void {
  const forwardRefComponent = component as { render: (props: Props, ref: unknown) => ReactNode };
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => render(mapProps(props), ref);
}
