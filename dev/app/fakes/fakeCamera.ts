import type { Camera } from '@/platform/camera';

import type { DevControlGroup } from '../controls/devControl';

export const fakeCamera: Camera = {};

export const cameraControls: DevControlGroup[] = [];
