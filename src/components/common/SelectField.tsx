import { useState } from 'react';
import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { RowGroup } from './RowGroup';

interface SelectProps<Value> {
  options: readonly { value: Value; title: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { title: string; onClose(): void }) {
  function handleSelect(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.title}
            detail={option.detail}
            isChecked={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectProps<Value> & FieldFrameProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.title}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
        {...frameProps}
      />
      {isOpen && (
        <SelectSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
