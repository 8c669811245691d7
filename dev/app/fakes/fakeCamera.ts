import { noop, range } from 'es-toolkit';

import type { Camera } from '@/platform/camera';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const LIBRARY_SELECTION_COUNT = 3;

/** The fill color and SVG path of each shape of a trough in a pasture, back to front. */
const SCENE_SHAPES = [
  ['lightskyblue', 'M0 0H1200V600H0Z'],
  ['seagreen', 'M0 270Q200 150 460 250T900 220T1200 260V600H0Z'],
  ['yellowgreen', 'M0 310Q400 260 1200 320V600H0Z'],
  ['dimgray', 'M0 290H1200V293H0ZM0 320H1200V323H0Z'],
  [
    'saddlebrown',
    range(40, 1200, 150)
      .map((x) => `M${x} 265h12v95h-12Z`)
      .join(''),
  ],
  ['tan', 'M250 520a350 65 0 1 0 700 0a350 65 0 1 0-700 0Z'],
  ['sienna', 'M400 420H800L770 490H750V530H725V490H475V530H450V490H430Z'],
  ['wheat', 'M400 420L430 395H770L800 420Z'],
] as const;

const isDenied = createStoredState('cameraDenied', false);
const staysOpen = createStoredState('cameraStaysOpen', false);

async function drawImage(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(800, 600);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas must support the 2d context');
  }
  context.translate(-400 * Math.random(), 0);
  for (const [color, path] of SCENE_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

export const fakeCamera: Camera = {
  async captureImages(source, maxCount) {
    if (source === 'camera' && isDenied.get()) {
      return { status: 'denied' };
    }
    if (staysOpen.get()) {
      return new Promise(noop);
    }
    const imageCount = source === 'camera' ? 1 : Math.min(LIBRARY_SELECTION_COUNT, maxCount);
    return { status: 'captured', images: await Promise.all(range(imageCount).map(drawImage)) };
  },

  async recoverImages() {
    const images = staysOpen.get() ? [await drawImage()] : [];
    staysOpen.set(false);
    return images;
  },
};

export const cameraControls: DevControlGroup[] = [
  {
    title: 'Camera',
    controls: [
      { id: 'camera.grant', label: 'Allow', run: () => isDenied.set(false) },
      { id: 'camera.deny', label: 'Deny', run: () => isDenied.set(true) },
      { id: 'camera.stayOpen', label: 'Stay open until a reload', run: () => staysOpen.set(true) },
    ],
  },
];
