import 'reflect-metadata';

import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Certificate {
  name: string;
  der: Buffer;
  privateKey: webcrypto.CryptoKey;
}

interface AppStoreSigner {
  rootCertificate: Buffer;
  signPayload: (payload: object) => Promise<string>;
}

async function createCertificate(
  name: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions,
  });
  return { name, der: Buffer.from(certificate.rawData), privateKey: keys.privateKey };
}

/** Signs as the App Store does, with a new certificate chain that carries Apple's marker OIDs. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Test Root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Leaf',
    [new Extension(APPLE_LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
