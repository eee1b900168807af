import type {Page} from 'playwright-core';

import type {PreviewOptions} from 'test/browser/preview';

/** One visit to the app in a new profile, during which it captures named states. */
export type Scenario = Omit<PreviewOptions, 'viewport'> & {
  name: string;
  /** True for a scene that the phone shows sideways. */
  isLandscape?: boolean;
  /** Replaces the phone and tablet sizes, for example with a watch face. */
  viewports?: {width: number; height: number}[];
  run(
    page: Page,
    captureState: (stateName: string) => Promise<void>,
  ): Promise<void>;
};
