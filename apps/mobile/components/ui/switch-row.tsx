import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemRow, type ItemRowProps } from './item-row';
import { SwitchFace } from './switch-face';

interface SwitchRowProps extends Omit<ItemRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactNode {
  return (
    <ItemRow
      role="switch"
      haptic="choice"
      aria-checked={value}
      {...rest}
      onPress={() => onChange(!value)}
      trailing={
        <View style={(rest.disabled || rest.unavailable) && { opacity: 0.4 }}>
          <SwitchFace on={value} />
        </View>
      }
    />
  );
}
