import { execFileSync } from "node:child_process";
import { join } from "node:path";

/** Writes a self-signed certificate for 127.0.0.1 and its key to `directory`. */
export function createCertificate(directory: string) {
  const certPath = join(directory, "cert.pem");
  const keyPath = join(directory, "key.pem");
  const args = "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...args.split(" "), "-out", certPath, "-keyout", keyPath], { stdio: "pipe" });
  return { certPath, keyPath };
}
