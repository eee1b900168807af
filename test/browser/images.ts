import {readFile} from 'node:fs/promises';
import type {Page} from 'playwright-core';

import {clickControl} from './preview';

/** Clicks `buttonName` and returns the file that the preview downloads. */
export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await clickControl(page, buttonName);
  return readFile(await (await download).path());
}

/** A PNG stores its size in the header chunk. */
export function readPngSize(png: Buffer): {width: number; height: number} {
  return {width: png.readUInt32BE(16), height: png.readUInt32BE(20)};
}

/** Counts the pixels in `area` whose channels are all within 12 of `rgb`. */
export function countPixels(
  page: Page,
  png: Buffer,
  area: [x: number, y: number, width: number, height: number],
  rgb: number[],
): Promise<number> {
  return page.evaluate(`(async () => {
    const response = await fetch('data:image/png;base64,${png.toString(
      'base64',
    )}');
    const image = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const {data} = context.getImageData(${area});
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      pixelCount += [${rgb}].every((value, channel) => Math.abs(data[offset + channel] - value) <= 12);
    }
    return pixelCount;
  })()`);
}

/** Clicks `buttonName` and answers the file dialog with a drawn 1600×1200 picture: blue on the left, green on the right. */
export async function pickDrawnPhoto(
  page: Page,
  buttonName: string,
): Promise<void> {
  const dataUrl = await page.evaluate<string>(`(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 1600, height: 1200});
    const context = canvas.getContext('2d');
    context.fillStyle = 'rgb(30, 100, 200)';
    context.fillRect(0, 0, 800, 1200);
    context.fillStyle = 'rgb(40, 150, 90)';
    context.fillRect(800, 0, 800, 1200);
    return canvas.toDataURL();
  })()`);
  const fileChooser = page.waitForEvent('filechooser');
  await clickControl(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'court.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
}
