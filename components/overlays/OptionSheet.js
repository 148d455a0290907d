import { View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { IconTile } from '../base/IconTile.js';
import { ListRow } from '../layout/ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A sheet of `options`, each `{ value, label, description, icon, color }`. It is a radio group when
 * `selectedValue` is given, and a menu otherwise. Choosing closes it and calls `onSelect(value)`.
 * An option without an icon may have a `leading` element instead.
 */
export function OptionSheet({ title, subtitle, options, selectedValue, onSelect, onClose }) {
  const isRadioGroup = selectedValue !== undefined;

  function selectOption(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View role={isRadioGroup ? 'radiogroup' : undefined}>
        {options.map(({ value, label, description, icon, color, leading }) => (
          <ListRow
            key={value}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            leading={icon ? <IconTile icon={icon} color={color} size={40} /> : leading}
            title={label}
            subtitle={description}
            trailing={
              value === selectedValue && <Icon name="checkmark-circle" size={24} color="link" />
            }
            onPress={() => selectOption(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
