import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Certificate {
  cert: Buffer;
  key: Buffer;
  certFile: string;
  keyFile: string;
}

/** A self-signed certificate for loopback, which is its own authority. It needs `openssl`. */
export function makeCertificate(folder: string): Certificate {
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map(name => join(folder, name));
  const options = '-x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', ['req', ...options.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'ignore' });
  return { cert: readFileSync(certFile), key: readFileSync(keyFile), certFile, keyFile };
}
