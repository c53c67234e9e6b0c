import { useContext, useId, useLayoutEffect } from 'react';

import { SetSheetsContext } from './SheetHost';

/**
 * A modal sheet that stays above the keyboard. The `SheetHost` of the enclosing `Screen` renders its
 * children, and only while it is visible. Of several visible sheets, the newest is shown.
 *
 * @param {object} props
 * @param {() => void} props.onClose Called by the close button, the backdrop, a downward swipe on
 *   the title and Android's back button.
 * @param {import('react').ReactNode} [props.footer] Buttons pinned below the scrolling children.
 */
export function BottomSheet({ isVisible = true, ...sheetProps }) {
  return isVisible ? <VisibleSheet {...sheetProps} /> : null;
}

function VisibleSheet(sheetProps) {
  const setSheets = useContext(SetSheetsContext);
  const id = useId();

  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: sheetProps }));
  }, [id, setSheets, sheetProps]);

  useLayoutEffect(
    () => () => setSheets(({ [id]: _closedSheet, ...otherSheets }) => otherSheets),
    [id, setSheets],
  );

  return null;
}
