import { useState } from 'react';

/** Keeps its own copy, so that a tap builds on the previous one before that is stored. */
export function useSelection<Value>(
  initialValues: Value[],
  onChange: (values: Value[]) => void,
) {
  const [values, setValues] = useState(initialValues);
  return {
    isSelected: (value: Value) => values.includes(value),
    toggleValue(value: Value) {
      const nextValues = values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value];
      setValues(nextValues);
      onChange(nextValues);
    },
  };
}
