import { useState } from 'react';

/** The state of a sheet about one row. `item` outlasts `visible`, so the content stays while the sheet fades out. */
export function useSheetItem<Item>() {
  const [item, setItem] = useState<Item>();
  const [visible, setVisible] = useState(false);

  function openSheet(nextItem: Item): void {
    setItem(nextItem);
    setVisible(true);
  }

  return { item, openSheet, sheetProps: { visible, onClose: () => setVisible(false) } };
}
