import { radii } from '@snipstow/design-tokens';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconProps } from '../content/Icon';
import { TOUCH_TARGET_SIZE } from '../metrics';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconProps {
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function IconButton({
  label,
  size = 22,
  isDisabled,
  style,
  onPress,
  ...iconProps
}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, style]}
      onPress={() => onPress()}
    >
      <Icon size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.full,
  },
});
