import { Platform } from 'react-native';

import { createChunkedStorage } from '@/lib/platform/storage/chunked-storage';

/** Android cannot read a row above 2 MB, and one UTF-16 code unit takes up to three bytes. */
const MAX_ANDROID_ROW_LENGTH = 500_000;

export const storage = createChunkedStorage(Platform.OS === 'android' ? MAX_ANDROID_ROW_LENGTH : Infinity);
