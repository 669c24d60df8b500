import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

async function createIdentity({ subject, namedCurve, isCa, oid }, issuer?) {
  const keys = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve },
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2025-01-01'),
    notAfter: new Date('2027-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Creates a chain with the App Store's curves and extensions, valid in 2025 and 2026. */
export async function createAppleSigner(
  overrides: { leaf?: object; intermediate?: object } = {},
) {
  const root = await createIdentity({
    subject: 'CN=Test Root',
    namedCurve: 'P-384',
    isCa: true,
    oid: null,
  });
  const intermediate = await createIdentity(
    {
      subject: 'CN=Test Intermediate',
      namedCurve: 'P-384',
      isCa: true,
      oid: '1.2.840.113635.100.6.2.1',
      ...overrides.intermediate,
    },
    root,
  );
  const leaf = await createIdentity(
    {
      subject: 'CN=Test Leaf',
      namedCurve: 'P-256',
      isCa: false,
      oid: '1.2.840.113635.100.6.11.1',
      ...overrides.leaf,
    },
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    chain,
    rootCertificate: root.certificate,
    signPayload: (payload: object, x5c = chain) =>
      new SignJWT({ signedDate: Date.parse('2026-06-15'), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
