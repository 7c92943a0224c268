import { digestSha256 } from '../../../test/fakeAdapters/createFakeAdapters';
import { createCodeChallenge } from '../pkce';

describe('createCodeChallenge', () => {
  it('matches the vector of RFC 7636 appendix B', async () => {
    const challenge = await createCodeChallenge(
      digestSha256,
      'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
    );

    expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
  });
});
