export type Bytes = Uint8Array<ArrayBuffer>;
export type Digest = (message: Bytes) => Promise<Bytes>;

const SHA256_BLOCK_BYTES = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

/** HMAC as in RFC 2104, which expo-crypto lacks. `digest` is SHA-256. Returns lowercase hex. */
export async function computeHmac(digest: Digest, key: Bytes, message: Bytes): Promise<string> {
  const keyBlock = new Uint8Array(SHA256_BLOCK_BYTES);
  keyBlock.set(key.length > SHA256_BLOCK_BYTES ? await digest(key) : key);

  const digestWithPad = (pad: number, content: Bytes): Promise<Bytes> =>
    digest(Uint8Array.of(...keyBlock.map((byte) => byte ^ pad), ...content));
  const hash = await digestWithPad(OUTER_PAD, await digestWithPad(INNER_PAD, message));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
