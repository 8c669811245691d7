import type { DeviceGateway } from '@/platform/deviceGateway';

import type { DevControlGroup } from '../controls/devControl';

export const fakeDeviceGateway: DeviceGateway = {};

export const deviceGatewayControls: DevControlGroup[] = [];
