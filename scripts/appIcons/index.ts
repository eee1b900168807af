import {readFileSync} from 'node:fs';
import path from 'node:path';

import {launchBrowser} from 'test/browser/preview';

type IconTarget = {
  outputPath: string;
  size: number;
  /** The ratio of the SVG's view box to the image. */
  scale: number;
  css?: string;
};

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res/drawable-nodpi';
const MARK_ONLY = '#background {display: none}';
/** Keeps the mark inside the safe circle of an adaptive icon: 66 of 108 dp. */
const ADAPTIVE_SCALE = 0.62;

const TARGETS: IconTarget[] = [
  {
    outputPath: 'ios/Rallycall/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    size: 1024,
    scale: 1,
  },
  {
    outputPath:
      'ios/Rallycall/Images.xcassets/LaunchMark.imageset/LaunchMark.png',
    size: 576,
    scale: 1,
    css: MARK_ONLY,
  },
  {
    outputPath:
      'ios/RallycallWatch/Assets.xcassets/AppIcon.appiconset/AppIcon.png',
    size: 1024,
    scale: 0.9,
    // A black icon has no outline on the black home screen of watchOS.
    css: '#stage stop:last-child {stop-color: #2A0608}',
  },
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_launcher_background.png`,
    size: 432,
    scale: ADAPTIVE_SCALE,
    css: '#mark {display: none}',
  },
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_launcher_foreground.png`,
    size: 864,
    scale: ADAPTIVE_SCALE,
    css: MARK_ONLY,
  },
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_launcher_monochrome.png`,
    size: 432,
    scale: ADAPTIVE_SCALE,
    css: `${MARK_ONLY} svg {filter: brightness(0) invert(1)}`,
  },
  {
    outputPath: `${ANDROID_DIRECTORY}/ic_notification.png`,
    size: 96,
    scale: 1.35,
    css: `${MARK_ONLY} svg {filter: brightness(0) invert(1)}`,
  },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');
  const browser = await launchBrowser();
  try {
    for (const {outputPath, size, scale, css = ''} of TARGETS) {
      const page = await browser.newPage({
        viewport: {width: size, height: size},
      });
      await page.setContent(
        `<style>svg {position: fixed; inset: 0; overflow: visible; scale: ${scale}} ${css}</style>${svg}`,
      );
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, outputPath),
        // The App Store rejects an icon with an alpha channel.
        omitBackground: css.includes(MARK_ONLY),
      });
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
