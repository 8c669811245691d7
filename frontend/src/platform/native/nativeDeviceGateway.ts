import type { DeviceGateway } from '../deviceGateway';

export const nativeDeviceGateway: DeviceGateway = {};
