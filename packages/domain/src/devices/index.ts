export * from './bleProfiles.ts';
export * from './device.ts';
export * from './FrameDecoder.ts';
export * from './parseEidFrame.ts';
export * from './StabilityDetector.ts';
