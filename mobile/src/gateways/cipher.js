import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { vaultOf } from './token';

/** Starts an encrypted row, and no JSON. The rest is base64 of the nonce, the text and the tag. */
const MARK = 'aes1:';
const NONCE_CHARACTERS = 16;
const TAG_BYTES = 16;

const bytesOf = (text) => new TextEncoder().encode(text);

async function decrypt(name, stored, key) {
  // Not `fromCombined`, which on Android takes no base64.
  const split = MARK.length + NONCE_CHARACTERS;
  const nonce = stored.slice(MARK.length, split);
  const sealed = AESSealedData.fromParts(nonce, stored.slice(split), TAG_BYTES);
  const bytes = await aesDecryptAsync(sealed, key, { additionalData: bytesOf(name) });
  // Android hands back its whole buffer, which Java may have made longer than the text.
  const length = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
  return new TextDecoder().decode(bytes.subarray(0, length));
}

/**
 * AES-256-GCM for stored rows, each bound to its name, under a key in secure storage. Make one call
 * at a time. Where that storage fails a call rejects, which is not the same as a key that is gone.
 */
export function createCipher(vault = vaultOf('lld-key')) {
  let key = null;

  async function readKey() {
    const encoded = await vault.read();
    return encoded && AESEncryptionKey.import(encoded, 'base64');
  }

  async function makeKey() {
    const made = await AESEncryptionKey.generate();
    await vault.write(await made.encoded('base64'));
    return made;
  }

  const isDue = (stored) => !stored.startsWith(MARK);

  return {
    /** Whether a row is still in the clear, as 1.0.0 wrote them all. */
    isDue,

    async seal(name, text) {
      key ??= (await readKey()) ?? (await makeKey());
      const sealed = await aesEncryptAsync(bytesOf(text), key, { additionalData: bytesOf(name) });
      return MARK + (await sealed.combined('base64'));
    },

    /** Null for a row that is damaged, or whose key is gone. */
    async open(name, stored) {
      if (isDue(stored)) return stored;
      key ??= await readKey();
      return key && decrypt(name, stored, key).catch(() => null);
    },

    forgetKey() {
      key = null;
      return vault.clear();
    },
  };
}
