import type {ReactElement} from 'react';
import {Path, type PathProps} from 'react-native-svg';

import type {Sport} from 'features/scoring';

/** Both courts are drawn 100 wide and 200 long, with the net at y = 100. */
const COURT_PATHS: Record<Sport, string> = {
  padel: 'M0 0H100V200H0ZM0 30H100M0 100H100M0 170H100M50 30V170',
  pickleball: 'M0 0H100V200H0ZM0 68H100M0 100H100M0 132H100M50 0V68M50 132V200',
};

/** The lines of a court, for use inside an `Svg`. */
export function CourtLines({
  sport,
  ...pathProps
}: PathProps & {sport: Sport}): ReactElement {
  return (
    <Path
      d={COURT_PATHS[sport]}
      fill="none"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
