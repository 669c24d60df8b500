import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { decodeJwt, decodeProtectedHeader, importX509, jwtVerify } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers' keys. These extensions mark the App Store's own.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });
const payloadSchema = z.object({ signedDate: z.coerce.date() });

/** Also checks that `certificate` was valid at `date`. */
async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer, date })
  );
}

/**
 * Resolves to the payload of `jws` if the App Store signed it, and rejects otherwise.
 * The chain's own third certificate is ignored in favor of `rootCertificate`.
 */
export async function verifySignedData(
  jws: string,
  rootCertificate: X509Certificate,
): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const [leaf, intermediate] = x5c.map(encoded => new X509Certificate(encoded));
  // A device keeps a transaction for longer than its signing certificate lasts.
  const { signedDate } = payloadSchema.parse(decodeJwt(jws));
  const isTrustedChain =
    leaf.getExtension(RECEIPT_SIGNING_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_OID) !== null &&
    (await isIssuedBy(intermediate, rootCertificate, signedDate)) &&
    (await isIssuedBy(leaf, intermediate, signedDate));
  if (!isTrustedChain) {
    throw new Error('x5c is not an App Store chain to the configured root');
  }
  const leafKey = await importX509(leaf.toString('pem'), 'ES256');
  const { payload } = await jwtVerify(jws, leafKey, { algorithms: ['ES256'] });
  return payload;
}
