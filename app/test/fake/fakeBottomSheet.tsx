// Stands in for @gorhom/bottom-sheet, which moves only where there is a layout to measure.
import { useEffect } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

/** How many of the next sheets never move, as can happen on a busy phone. */
export const sheets = { stuck: 0, mounted: 0 };

export default function BottomSheet({ children, onChange }) {
  useEffect(() => {
    sheets.mounted += 1;
    if (sheets.stuck > 0) sheets.stuck -= 1;
    else onChange(0);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A sheet opens once.
  }, []);
  return children;
}
