export type DeviceGateway = object;
