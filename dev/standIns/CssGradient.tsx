import type {ReactElement} from 'react';

import type {GradientProps} from 'services/gradient';

export function CssGradient({colors, start, end}: GradientProps): ReactElement {
  const direction = start.x === end.x ? 'to bottom' : 'to bottom right';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        pointerEvents: 'none',
        backgroundImage: `linear-gradient(${direction}, ${colors.join(', ')})`,
      }}
    />
  );
}
