import { httpTransport } from '../api';
import { disk } from '../device/disk';
import { homeServer } from '../device/homeServer';
import { newId } from '../device/ids';
import { photoStore } from '../device/photoStore';
import { tabLock } from '../device/tabLock';
import { vault } from '../device/vault';
import type { Platform } from '../sync';

export const devicePlatform = (): Platform => ({
  disk,
  vault,
  photos: photoStore,
  tabLock,
  transport: httpTransport,
  now: () => Date.now(),
  newId,
  homeServer: homeServer(),
  allowsPlainHttp: __DEV__,
});
