import type { ExpiryDateInputProps } from '@snipstow/core';

export function DateInput(props: ExpiryDateInputProps): React.JSX.Element {
  const { value, accessibilityLabel, colorScheme, accentColor, onChange } = props;
  return (
    <input
      type="date"
      className="date-input"
      aria-label={accessibilityLabel}
      value={value}
      max="9999-12-31"
      required
      style={{ colorScheme, accentColor }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
