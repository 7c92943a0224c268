import { digestSha256 } from '../../../test/fakeAdapters/createFakeAdapters';
import { computeHmac } from '../hmac';

const encodeText = (text) => new TextEncoder().encode(text);
const repeatByte = (byte, count) => new Uint8Array(count).fill(byte);

describe('computeHmac', () => {
  it.each([
    [
      1,
      repeatByte(0x0b, 20),
      encodeText('Hi There'),
      'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
    ],
    [
      2,
      encodeText('Jefe'),
      encodeText('what do ya want for nothing?'),
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    ],
    [
      3,
      repeatByte(0xaa, 20),
      repeatByte(0xdd, 50),
      '773ea91e36800e46854db8ebd09181a72959098b3ef8c122d9635514ced565fe',
    ],
    [
      6,
      repeatByte(0xaa, 131),
      encodeText('Test Using Larger Than Block-Size Key - Hash Key First'),
      '60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54',
    ],
  ])('matches RFC 4231 test case %i', async (_caseNumber, key, message, expectedHmac) => {
    expect(await computeHmac(digestSha256, key, message)).toBe(expectedHmac);
  });
});
