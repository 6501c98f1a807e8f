import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';

/** The extensions that Apple's library requires of the chain. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function issueCertificate(
  name: string,
  oids: string[],
  issuer?: { name: string; privateKey: KeyObject },
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: [
      { extname: 'basicConstraints', cA: true },
      ...oids.map((extname) => ({ extname, extn: '0500' })),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a certificate chain shaped like the App Store's, under a new root. */
export function createAppStoreSigner() {
  const root = issueCertificate('Root', []);
  const intermediate = issueCertificate('Intermediate', [INTERMEDIATE_OID], root);
  const leaf = issueCertificate('Leaf', [LEAF_OID], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
