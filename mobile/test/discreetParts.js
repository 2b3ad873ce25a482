// Stand-ins for the native modules that keep the app discreet. Tests steer them as jest.fn()s.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const keyOf = (bytes) => ({ raw: bytes, encoded: async (encoding) => bytes.toString(encoding) });

const sealedOf = (all) => ({
  all,
  ivSize: 12,
  tagSize: 16,
  combinedSize: all.length,
  combined: async (encoding) => all.toString(encoding),
});

/** expo-crypto's AES-GCM, by Node's. Like an old Android, it returns a buffer that is too long. */
export const aes = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: {
    fromParts: (iv, rest) =>
      sealedOf(Buffer.concat([iv, rest].map((part) => Buffer.from(part, 'base64')))),
  },
  async aesEncryptAsync(bytes, key, { additionalData }) {
    const iv = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key.raw, iv).setAAD(additionalData);
    return sealedOf(Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]));
  },
  async aesDecryptAsync({ all }, key, { additionalData }) {
    const cipher = createDecipheriv('aes-256-gcm', key.raw, all.subarray(0, 12));
    cipher.setAAD(additionalData).setAuthTag(all.subarray(-16));
    const parts = [cipher.update(all.subarray(12, -16)), cipher.final(), Buffer.alloc(16)];
    return new Uint8Array(Buffer.concat(parts));
  },
};

/** A phone with a passcode, in its owner's hands. */
export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
};

/** `hiding` holds the protections that are on. */
export const screenCapture = {
  hiding: new Set(),
  preventScreenCaptureAsync: async () => void screenCapture.hiding.add('capture'),
  allowScreenCaptureAsync: async () => void screenCapture.hiding.delete('capture'),
  enableAppSwitcherProtectionAsync: async () => void screenCapture.hiding.add('switcher'),
  disableAppSwitcherProtectionAsync: async () => void screenCapture.hiding.delete('switcher'),
};

let iconName = null;

export const appIcons = {
  getAppIconName: () => iconName,
  setAlternateAppIcon: jest.fn(async (name) => (iconName = name)),
};

export const navigationBar = { NavigationBar: { setStyle: jest.fn() } };
