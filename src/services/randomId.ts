import { hex } from '@scure/base';
import type { Device } from './device';

export function generateRandomId(
  device: Pick<Device, 'getRandomBytes'>,
  byteCount: number = 16
): string {
  return hex.encode(device.getRandomBytes(byteCount));
}
