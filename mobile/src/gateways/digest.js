import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** In hexadecimal. A browser refuses on a page that is served over plain HTTP by another machine. */
export const sha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
