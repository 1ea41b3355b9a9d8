import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { HandoutOptionRow } from './HandoutOptionRow';

const PAGE_SIZE = 10;

/** The options as checkboxes, a page at a time. The first page extends to the last checked option. */
export function HandoutOptionList({ melody, options, checkedKeys, onToggle }) {
  const [visibleCount, setVisibleCount] = useState(() =>
    Math.max(
      PAGE_SIZE,
      ...checkedKeys.map(
        key => options.findIndex(option => option.key === key) + 1,
      ),
    ),
  );
  return (
    <>
      {options.slice(0, visibleCount).map(option => (
        <HandoutOptionRow
          key={option.key}
          melody={melody}
          option={option}
          isChecked={checkedKeys.includes(option.key)}
          onToggle={onToggle}
        />
      ))}
      {visibleCount < options.length && (
        <Button
          label="Show more options"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
