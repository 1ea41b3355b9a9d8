import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Menu } from './Menu';

/**
 * Shows the chosen one of `options` (`{ value, label, shortLabel? }[]`) and opens a menu of them.
 * Its accessible name is "<label>: <chosen label>".
 */
export function SelectButton({ label, options, value, onChange, columnCount }) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const items = options.map(option => ({
    label: option.label,
    isSelected: option === selectedOption,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Button
        ref={anchorRef}
        label={selectedOption.shortLabel ?? selectedOption.label}
        icon={ChevronDown}
        aria-label={`${label}: ${selectedOption.label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Menu
          label={label}
          anchorRef={anchorRef}
          items={items}
          columnCount={columnCount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row-reverse', gap: 6, paddingRight: 10 },
});
