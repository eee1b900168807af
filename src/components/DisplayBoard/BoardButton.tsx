import type {ComponentProps, ReactElement} from 'react';

import {IconButton} from 'components/IconButton';

import {useBoardPalette} from './useBoardPalette';

type BoardButtonProps = Omit<
  ComponentProps<typeof IconButton>,
  'variant' | 'color'
> & {
  isActive?: boolean;
};

export function BoardButton({
  isActive = false,
  ...props
}: BoardButtonProps): ReactElement {
  const palette = useBoardPalette();
  return (
    <IconButton
      {...props}
      variant="play"
      color={isActive ? palette.active : palette.control}
    />
  );
}
